from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.auctions import (
    cancel_auction,
    create_auctions,
    create_scheduled_auction,
    get_time,
    list_ids,
    list_pages,
)
from tests.support.client import get_error

MAKES_BY_SORT = {
    "ending_soon": ["Honda", "Royal Enfield", "Ather"],
    "newest": ["Ather", "Honda", "Royal Enfield"],
    "price_low": ["Honda", "Ather", "Royal Enfield"],
    "price_high": ["Royal Enfield", "Ather", "Honda"],
    "kilometres_low": ["Ather", "Royal Enfield", "Honda"],
}


@pytest.mark.parametrize(
    ("filters", "expected_makes"),
    [
        ({"make": ["honda", "ATHER "]}, ["Honda", "Ather"]),
        ({"city": "navi mumbai"}, ["Honda"]),
        ({"fuelType": ["electric", "cng"]}, ["Ather"]),
        ({"minYear": 2021}, ["Royal Enfield", "Ather"]),
        ({"maxYear": 2021}, ["Honda", "Royal Enfield"]),
        ({"maxKilometres": 18_000}, ["Royal Enfield", "Ather"]),
        ({"maxKilometres": 0}, []),
        ({"minPrice": 68_000}, ["Royal Enfield", "Ather"]),
        ({"maxPrice": 68_000}, ["Honda", "Ather"]),
        ({"fuelType": "petrol", "minYear": 2020}, ["Royal Enfield"]),
    ],
)
async def test_filters_select_matching_auctions(list_makes, filters, expected_makes):
    assert await list_makes(**filters) == expected_makes


@pytest.mark.parametrize("sort", MAKES_BY_SORT)
async def test_sort_orders_the_list(list_makes, sort):
    assert await list_makes(sort=sort) == MAKES_BY_SORT[sort]


async def test_price_is_the_highest_bid_once_there_is_one(
    auctions_by_make, list_makes, first_bidder
):
    await first_bidder.place_bid(auctions_by_make["Honda"], 99_000)

    assert await list_makes(sort="price_high", minPrice=90_000) == ["Honda", "Royal Enfield"]


@pytest.mark.usefixtures("live_auction")
async def test_upcoming_auctions_are_ordered_by_start(market, operator):
    later = await market.create_auction(start_delay=timedelta(hours=2))
    sooner = await market.create_auction(start_delay=timedelta(hours=1), duration=timedelta(days=1))

    auctions = await operator.list_items("/auctions", status="scheduled")

    assert list_ids(auctions) == list_ids([sooner, later])


@pytest.mark.parametrize("sort", MAKES_BY_SORT)
async def test_pages_list_each_auction_once_when_sort_values_are_equal(market, operator, sort):
    auctions = await create_auctions(market, 4)

    first_page, second_page = await list_pages(operator, "/auctions", sort=sort, limit=2)

    assert sorted(list_ids(first_page + second_page)) == sorted(list_ids(auctions))


async def test_removed_auction_does_not_shift_the_next_page(market, list_makes, operator):
    first_page = await operator.get_json("/auctions", limit=1)

    await cancel_auction(market, first_page["items"][0])

    assert await list_makes(cursor=first_page["nextCursor"]) == ["Royal Enfield", "Ather"]


@pytest.mark.usefixtures("auctions_by_make")
@pytest.mark.parametrize("sort", ["newest", "price_low"])
async def test_cursor_of_another_sort_is_rejected(operator, sort):
    page = await operator.get_json("/auctions", limit=1)

    response = await operator.get("/auctions", params={"sort": sort, "cursor": page["nextCursor"]})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("name", "value"),
    [("limit", 0), ("limit", 101), ("cursor", "é"), ("status", "open"), ("minPrice", 2**63)],
)
async def test_invalid_parameter_is_named(operator, name, value):
    response = await operator.get("/auctions", params={name: value})

    assert list(response.json()["details"]["fields"]) == [name]


async def test_filter_options_merge_letter_case(market, operator):
    for make in "Royal Enfield", "Royal Enfield", "ROYAL ENFIELD":
        await create_scheduled_auction(market, await market.create_vehicle(make=make))

    options = await operator.get_json("/auction-filters")

    assert options["makes"] == ["Royal Enfield"]


async def test_filter_options_are_most_frequent_first(market, operator):
    for make, city in ("Honda", "Mumbai"), ("Royal Enfield", "Pune"), ("ROYAL ENFIELD", "Pune"):
        await market.create_auction(await market.create_vehicle(make=make, city=city))

    options = await operator.get_json("/auction-filters")

    assert [make.title() for make in options["makes"]] == ["Royal Enfield", "Honda"]
    assert options["cities"] == ["Pune", "Mumbai"]


async def test_filter_options_omit_finished_auctions(market, auctions_by_make, operator):
    await cancel_auction(market, auctions_by_make["Ather"])

    options = await operator.get_json("/auction-filters")

    assert options == {"makes": ["Honda", "Royal Enfield"], "cities": ["Navi Mumbai", "Pune"]}


async def test_list_and_detail_report_the_server_time(market, live_auction, partner):
    market.advance_clock(minutes=7)

    bodies = [await partner.get_json("/auctions"), await partner.get_auction(live_auction)]

    assert {get_time(body, "serverTime") for body in bodies} == {market.clock.now()}


async def test_summary_agrees_with_detail(live_auction, first_bidder):
    await first_bidder.set_proxy_bid(live_auction, 60_000)

    [summary] = await first_bidder.list_items("/auctions")
    detail = await first_bidder.get_auction(live_auction)

    assert summary.pop("vehicle").items() <= detail["vehicle"].items()
    assert summary.items() <= detail.items()


async def test_unknown_auction_is_not_found(operator):
    response = await operator.get(f"/auctions/{uuid4()}")

    assert get_error(response) == (404, "not_found")
