from tests.support.auctions import cancel_auction, create_scheduled_auction, list_ids


async def test_operator_sees_only_own_listings_by_default(market, live_auction):
    other_operator = await market.create_operator()

    own_listings = await other_operator.list_items("/listings")
    all_listings = await other_operator.list_items("/listings", allOperators=True)

    assert (own_listings, list_ids(all_listings)) == ([], [live_auction["id"]])


async def test_listings_are_divided_by_status(market, live_auction, operator):
    auctions_by_status = {
        "live": live_auction,
        "scheduled": await create_scheduled_auction(market),
        "cancelled": await cancel_auction(market, await market.create_auction()),
    }

    for status, auction in auctions_by_status.items():
        assert list_ids(await operator.list_items("/listings", status=status)) == [auction["id"]]


async def test_listings_can_be_searched(market, live_auction, operator):
    await market.create_auction()

    listings = await operator.list_items("/listings", search=f"Lot {live_auction['lotNumber']}")

    assert list_ids(listings) == [live_auction["id"]]


async def test_closed_listing_shows_its_winner(market, live_auction, first_bidder, operator):
    await first_bidder.place_bid(live_auction, 50_000)
    await market.close_auction(live_auction)

    [listing] = await operator.list_items("/listings", status="closed")

    assert listing["winner"]["phone"] == first_bidder.profile["phone"]
    assert listing["saleStatus"] == "payment_due"
