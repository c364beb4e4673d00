from tests.support.invariants import assert_invariants
from tests.support.payloads import UTR
from tests.support.top_ups import send_transfer_confirmation, start_top_up


async def test_bank_transfer_funds_a_wallet_on_the_release_server(release_server):
    operator = await release_server.create_operator()
    partner = await release_server.create_partner(operator)
    browser = release_server.create_client()

    top_up = await start_top_up(partner, 10_000)
    checkout_path = top_up["checkoutUrl"].partition("https://api.example.com")[2]
    page = await browser.get(checkout_path)
    await browser.post(checkout_path, data={"utr": UTR})
    [transfer] = await operator.list_items("/bank-transfers")
    await send_transfer_confirmation(operator, transfer)

    assert transfer["paymentReference"] in page.text
    assert (await partner.get_wallet())["available"] == 10_000
    await assert_invariants(release_server.database)
