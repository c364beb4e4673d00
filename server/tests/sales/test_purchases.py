from tests.support.client import get_error
from tests.support.sales import set_sale_statuses, win_auction
from tests.support.wallets import get_wallet_total


async def get_sale(partner, auction):
    return await partner.get_json(f"/sales/{auction['id']}")


async def test_settled_deposit_is_part_payment(winner, won_auction):
    sale = await get_sale(winner, won_auction)

    assert sale["status"] == "payment_due"
    assert (sale["price"], sale["deposit"], sale["balance"]) == (50_000, 5_000, 45_000)


async def test_deposit_above_the_price_is_refunded_at_once(market, winner):
    auction = await win_auction(market, winner, price=1_200)

    sale = await get_sale(winner, auction)
    assert (sale["deposit"], sale["balance"]) == (1_200, 0)
    assert await get_wallet_total(market, winner) == 8_800


async def test_sale_has_the_support_phone(market, winner, won_auction):
    sale = await get_sale(winner, won_auction)

    assert sale["supportPhone"] == market.settings.support_phone


async def test_sale_records_the_time_of_each_step(market, operator, winner, won_auction):
    await set_sale_statuses(operator, won_auction, "paid")
    market.advance_clock(days=1)
    await set_sale_statuses(operator, won_auction, "collected")

    sale = await get_sale(winner, won_auction)

    assert (sale["paidAt"], sale["finishedAt"]) == ("2027-03-10T07:30:00Z", "2027-03-11T07:30:00Z")


async def test_winner_is_mailed_the_amount_left_to_pay(market, winner, won_auction):
    mail = market.mail_sender.list_mail(winner.email)[-1]

    assert mail.subject == "You won the Royal Enfield Classic 350"
    assert "₹45,000 is left to pay" in mail.body


async def test_partner_cannot_read_another_partners_sale(partner, won_auction):
    response = await partner.get(f"/sales/{won_auction['id']}")

    assert get_error(response) == (404, "not_found")


async def test_queue_item_has_the_lot_and_the_winners_phone(operator, winner, won_auction):
    [item] = await operator.list_items("/sales")

    assert item["auction"]["lotNumber"] == won_auction["lotNumber"]
    assert item["partner"]["phone"] == winner.profile["phone"]
