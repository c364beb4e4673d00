import pytest

from tests.support.sales import set_sale_statuses, win_auction


async def list_sold_prices(client, auction):
    return await client.get_json(f"/auctions/{auction['id']}/sold-prices")


async def test_sale_of_the_same_model_is_listed_without_its_buyer(market, first_bidder, partner):
    sold_auction = await win_auction(market, first_bidder, 61_000, year=2019, kilometres=30_000)

    sold_prices = await list_sold_prices(partner, await market.create_auction())

    assert sold_prices == [
        {
            "lotNumber": sold_auction["lotNumber"],
            "year": 2019,
            "kilometres": 30_000,
            "price": 61_000,
            "soldAt": sold_auction["endAt"],
        }
    ]


async def test_only_the_five_latest_sales_are_listed(market, first_bidder):
    for price in range(50_001, 50_007):
        await win_auction(market, first_bidder, price)

    sold_prices = await list_sold_prices(first_bidder, await market.create_auction())

    assert [sale["price"] for sale in sold_prices] == [50_006, 50_005, 50_004, 50_003, 50_002]


async def test_model_is_matched_whatever_its_case_and_spacing(market, first_bidder):
    await win_auction(market, first_bidder, 51_000, make="royal enfield", model="CLASSIC-350")
    await win_auction(market, first_bidder, 52_000, model="Classic 500")

    sold_prices = await list_sold_prices(first_bidder, await market.create_auction())

    assert [sale["price"] for sale in sold_prices] == [51_000]


async def test_auction_omits_its_own_sale(market, first_bidder):
    auction = await win_auction(market, first_bidder, 50_000)

    assert await list_sold_prices(first_bidder, auction) == []


@pytest.mark.parametrize("status", ["forfeited", "refunded"])
async def test_failed_sale_is_omitted(market, first_bidder, operator, status):
    auction = await win_auction(market, first_bidder, 50_000)

    await set_sale_statuses(operator, auction, status)

    assert await list_sold_prices(first_bidder, await market.create_auction()) == []
