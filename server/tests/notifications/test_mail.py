import pytest

from tests.support.auctions import set_time_left, watch_auction

PREFERENCES_PATH = "/notifications/mail-preferences"
SUBJECT_TEXT_BY_CATEGORY = {
    "outbid": "You are outbid",
    "watchlist": "closes within 10 minutes",
    "results": "You did not win",
    "wallet": "₹1,234",
}
ALL_ENABLED = dict.fromkeys(SUBJECT_TEXT_BY_CATEGORY, True)


@pytest.fixture
def outbid_first_bidder(first_bidder, second_bidder):
    async def place_competing_bids(auction):
        minimum_bid = (await first_bidder.get_auction(auction))["minimumBid"]
        await first_bidder.place_bid(auction, minimum_bid)
        await second_bidder.place_bid(auction, minimum_bid + 500)

    return place_competing_bids


async def count_mails(market, partner, subject_text):
    await market.run_jobs()
    return sum(
        subject_text in subject for subject in market.mail_sender.list_subjects(partner.email)
    )


async def test_every_category_is_enabled_by_default(partner):
    assert await partner.get_json(PREFERENCES_PATH) == ALL_ENABLED


async def test_preferences_are_stored(partner):
    preferences = ALL_ENABLED | {"outbid": False, "wallet": False}

    await partner.put_json(PREFERENCES_PATH, preferences)

    assert await partner.get_json(PREFERENCES_PATH) == preferences


@pytest.mark.parametrize("disabled_category", SUBJECT_TEXT_BY_CATEGORY)
async def test_only_the_disabled_category_is_not_mailed(
    market, live_auction, first_bidder, outbid_first_bidder, disabled_category
):
    await first_bidder.put_json(PREFERENCES_PATH, ALL_ENABLED | {disabled_category: False})
    await watch_auction(first_bidder, live_auction)

    await market.fund_wallet(first_bidder, 1_234)
    await outbid_first_bidder(live_auction)
    set_time_left(market, live_auction, minutes=5)
    await market.run_jobs()
    await market.close_auction(live_auction)

    for category, subject_text in SUBJECT_TEXT_BY_CATEGORY.items():
        expected_count = 0 if category == disabled_category else 1
        assert await count_mails(market, first_bidder, subject_text) == expected_count, category


async def test_disabled_category_still_reaches_the_inbox(
    live_auction, first_bidder, outbid_first_bidder
):
    await first_bidder.put_json(PREFERENCES_PATH, ALL_ENABLED | {"outbid": False})

    await outbid_first_bidder(live_auction)

    assert "outbid" in [item["kind"] for item in await first_bidder.list_items("/notifications")]


async def test_win_is_mailed_with_every_category_disabled(market, live_auction, first_bidder):
    await first_bidder.put_json(PREFERENCES_PATH, dict.fromkeys(ALL_ENABLED, False))
    await first_bidder.place_bid(live_auction, 50_000)

    await market.close_auction(live_auction)

    assert await count_mails(market, first_bidder, "You won") == 1


@pytest.mark.parametrize(("interval_seconds", "expected_count"), [(0, 1), (599, 1), (600, 2)])
async def test_outbid_mail_is_limited_to_one_in_ten_minutes(
    market, live_auction, first_bidder, outbid_first_bidder, interval_seconds, expected_count
):
    await outbid_first_bidder(live_auction)
    await market.run_jobs()
    market.advance_clock(seconds=interval_seconds)

    await outbid_first_bidder(live_auction)

    assert await count_mails(market, first_bidder, "You are outbid") == expected_count


async def test_outbid_mail_limit_is_per_auction(market, first_bidder, outbid_first_bidder):
    await outbid_first_bidder(await market.create_auction())

    await outbid_first_bidder(await market.create_auction())

    assert await count_mails(market, first_bidder, "You are outbid") == 2


async def test_outbid_mail_limit_is_per_partner(
    market, live_auction, second_bidder, outbid_first_bidder
):
    await outbid_first_bidder(live_auction)

    await outbid_first_bidder(live_auction)

    assert await count_mails(market, second_bidder, "You are outbid") == 1
