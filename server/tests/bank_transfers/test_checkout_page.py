import re
from html import unescape

import pytest

from tests.support.payloads import OTHER_UTR, UTR
from tests.support.top_ups import (
    get_top_up,
    send_transfer_confirmation,
    send_transfer_decline,
    send_utr,
    start_top_up,
)
from tests.support.wallets import get_wallet_total


async def read_page(client, top_up):
    return unescape((await client.get(top_up["checkoutUrl"])).text)


def get_payment_reference(top_up):
    return "MB" + top_up["id"].replace("-", "")[:12].upper()


async def test_page_shows_the_amount_account_and_reference(anonymous_client, top_up):
    page = await read_page(anonymous_client, top_up)

    for expected_text in "₹10,000", "000012345678", "DEMO0000001", get_payment_reference(top_up):
        assert f">{expected_text}<" in page


async def test_upi_link_carries_the_amount_and_reference(anonymous_client, top_up):
    page = await read_page(anonymous_client, top_up)

    payee = "pa=demo@invalid&pn=MotoBoli%20Demo%20Account"
    assert f"upi://pay?{payee}&am=10000.00&cu=INR&tn={get_payment_reference(top_up)}" in page


async def test_page_needs_its_signature(anonymous_client, top_up):
    response = await anonymous_client.get(top_up["checkoutUrl"].partition("?")[0])

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_invalid_signature_shows_a_page_with_the_next_step(anonymous_client, top_up, method):
    response = await anonymous_client.request(method, top_up["checkoutUrl"][:-1])

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "Go back to your wallet and tap Add Funds" in response.text


async def test_malformed_top_up_id_shows_the_invalid_link_page(anonymous_client):
    response = await anonymous_client.get("/checkout/bank-transfer/1042")

    assert response.status_code == 404
    assert "<h1>This payment link no longer works</h1>" in response.text


async def test_signature_is_valid_only_for_its_own_top_up(market, top_up):
    other_partner = await market.create_partner()
    other_top_up = await start_top_up(other_partner)
    url = top_up["checkoutUrl"].replace(top_up["id"], other_top_up["id"])

    response = await send_utr(market, {"checkoutUrl": url})

    assert response.status_code == 404
    assert not (await get_top_up(other_partner, other_top_up))["isAwaitingOperator"]


async def test_reported_transfer_awaits_an_operator(market, partner, top_up):
    response = await send_utr(market, top_up)

    assert response.headers["Location"] == "/checkout/return"
    assert (await get_top_up(partner, top_up))["isAwaitingOperator"]
    assert await get_wallet_total(market, partner) == 0


async def test_reported_transfer_does_not_offer_a_second_payment(anonymous_client, reported_top_up):
    page = await read_page(anonymous_client, reported_top_up)

    assert "We are checking your payment" in page
    assert "upi://" not in page


async def test_reported_transfer_does_not_expire(market, partner, reported_top_up):
    await market.run_jobs_after(days=3)

    assert (await get_top_up(partner, reported_top_up))["status"] == "pending"


async def test_partner_can_correct_the_utr(market, operator, reported_top_up):
    await send_utr(market, reported_top_up, OTHER_UTR)

    assert [item["claimedUtr"] for item in await operator.list_items("/bank-transfers")] == [
        OTHER_UTR
    ]


@pytest.mark.parametrize("typed_utr", [" 4029 1873 6455 ", "4029-1873-6455", "४०२९१८७३६४५५"])
async def test_typed_utr_is_normalized(market, operator, top_up, typed_utr):
    await send_utr(market, top_up, typed_utr)

    assert [item["claimedUtr"] for item in await operator.list_items("/bank-transfers")] == [UTR]


@pytest.mark.parametrize("typed_utr", ["", "40291873", "4" * 23])
async def test_invalid_utr_stays_in_the_form_with_its_error(market, top_up, typed_utr):
    response = await send_utr(market, top_up, typed_utr)

    assert "Enter the UTR: 12 to 22 letters or digits" in response.text
    assert f'value="{typed_utr}"' in response.text


async def test_typed_markup_is_escaped(market, top_up):
    response = await send_utr(market, top_up, '"><b>')

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


async def test_credited_utr_cannot_be_reported_again(market, operator, partner, top_up):
    await send_transfer_confirmation(operator, top_up)

    response = await send_utr(market, await start_top_up(partner))

    assert "This UTR has already been used" in response.text


async def test_declined_transfer_shows_its_reason_and_no_payment_link(
    operator, partner, reported_top_up
):
    await send_transfer_decline(operator, reported_top_up, "The UTR has a wrong digit")

    page = await read_page(partner, reported_top_up)

    assert "The UTR has a wrong digit" in page
    assert "upi://" not in page


async def test_transfer_can_be_reported_after_the_top_up_expired(market, partner, top_up):
    await market.run_jobs_after(hours=24)

    await send_utr(market, top_up)

    assert (await get_top_up(partner, top_up))["isAwaitingOperator"]


async def test_new_report_clears_the_decline_reason(market, operator, partner, reported_top_up):
    await send_transfer_decline(operator, reported_top_up)

    await send_utr(market, reported_top_up, OTHER_UTR)

    top_up = await get_top_up(partner, reported_top_up)
    assert (top_up["status"], top_up["failureReason"]) == ("pending", None)


async def test_report_after_the_credit_changes_nothing(market, operator, partner, top_up):
    await send_transfer_confirmation(operator, top_up)
    expected_wallet = await partner.get_wallet()

    await send_utr(market, top_up, OTHER_UTR)

    assert await partner.get_wallet() == expected_wallet


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_page_of_a_credited_top_up_returns_to_the_app(operator, partner, top_up, method):
    await send_transfer_confirmation(operator, top_up)

    response = await partner.request(method, top_up["checkoutUrl"])

    assert response.headers["Location"] == "/checkout/return"


async def test_gateway_accepts_no_callback(market, partner, top_up):
    response = await market.send_payment_callback(top_up)

    assert response.status_code == 401
    assert await get_wallet_total(market, partner) == 0


async def test_fonts_of_the_page_are_served(anonymous_client, top_up):
    font_paths = re.findall(r"url\('(.+?)'\)", await read_page(anonymous_client, top_up))

    responses = [await anonymous_client.get(path) for path in font_paths]

    assert [response.content[:4] for response in responses] == [b"wOF2", b"wOF2"]
