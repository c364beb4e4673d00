from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.auctions import cancel_auction, create_scheduled_auction, get_time, set_time_left
from tests.support.constraints import add_temporary_constraint
from tests.support.media_files import build_photo
from tests.support.payloads import build_auction_terms, build_vehicle
from tests.support.uploads import upload_file

PUBLIC_FIELDS = [
    *("id", "status", "version", "highestBid", "minimumBid", "bidCount"),
    *("startAt", "endAt", "originalEndAt", "isEndFinal"),
]
FAIL_SECOND_BID_AT_COMMIT = "UNIQUE (auction_id) DEFERRABLE INITIALLY DEFERRED"


async def receive_pending_events(market, socket):
    """Return the events committed so far. They arrive in order, so a new listing marks the end."""
    await create_scheduled_auction(market)
    return (await socket.receive_events_until(change="scheduled"))[:-1]


async def receive_pending_changes(market, socket):
    events = await receive_pending_events(market, socket)
    return [(event["change"], event["auction"]["id"]) for event in events]


async def test_each_change_of_an_auction_arrives_in_version_order(
    market, subscribe_client, operator, first_bidder
):
    socket = await subscribe_client(operator)

    auction = await create_scheduled_auction(market)
    terms = build_auction_terms(get_time(auction, "startAt"), duration=timedelta(hours=2))
    await operator.put_json(f"/auctions/{auction['id']}", terms)
    await market.run_jobs_after(hours=1)
    await first_bidder.place_bid(auction, 50_000)
    await market.close_auction(auction)

    events = await socket.receive_events_until(change="closed")
    versions = [event["auction"]["version"] for event in events]
    assert [event["change"] for event in events] == [
        "scheduled",
        "edited",
        "opened",
        "bid",
        "closed",
    ]
    assert versions == sorted(set(versions))


async def test_vehicle_update_is_published_for_its_scheduled_auction(
    market, subscribe_client, operator, vehicle, partner
):
    auction = await create_scheduled_auction(market, vehicle)
    socket = await subscribe_client(partner)

    await operator.put_json(f"/vehicles/{vehicle['id']}", build_vehicle(kilometres=20_000))

    assert await receive_pending_changes(market, socket) == [("edited", auction["id"])]


async def test_upload_is_published_for_its_scheduled_auction(
    market, subscribe_client, operator, vehicle, partner
):
    auction = await create_scheduled_auction(market, vehicle)
    socket = await subscribe_client(partner)

    await upload_file(operator, vehicle, build_photo())

    assert await receive_pending_changes(market, socket) == [("edited", auction["id"])]


@pytest.mark.parametrize(("method", "path_suffix"), [("DELETE", ""), ("POST", "/cover")])
async def test_gallery_change_is_published_for_its_scheduled_auction(
    market, subscribe_client, operator, vehicle, partner, method, path_suffix
):
    photo = await upload_file(operator, vehicle, build_photo())
    auction = await create_scheduled_auction(market, vehicle)
    socket = await subscribe_client(partner)

    await operator.request(method, f"/vehicles/{vehicle['id']}/media/{photo['id']}{path_suffix}")

    assert await receive_pending_changes(market, socket) == [("edited", auction["id"])]


async def test_cancellation_is_published(market, subscribe_client, live_auction, partner):
    socket = await subscribe_client(partner)

    await cancel_auction(market, live_auction)

    event = await socket.receive_event()
    assert (event["change"], event["auction"]["status"]) == ("cancelled", "cancelled")


async def test_scheduler_publishes_a_close_without_any_request(
    market, subscribe_client, live_auction, partner
):
    socket = await subscribe_client(partner)

    set_time_left(market, live_auction, seconds=0)

    assert (await socket.receive_event())["change"] == "closed"


async def test_late_proxy_bid_publishes_its_extension_and_no_identity_or_maximum(
    market, subscribe_client, live_auction, first_bidder, partner
):
    socket = await subscribe_client(partner)
    set_time_left(market, live_auction, seconds=2)

    await first_bidder.set_proxy_bid(live_auction, 90_000)

    auction = await partner.get_auction(live_auction)
    assert auction["endAt"] != live_auction["endAt"]
    assert await socket.receive_event() == {
        "type": "auction",
        "change": "bid",
        "auction": {name: auction[name] for name in PUBLIC_FIELDS},
    }


async def test_notification_reaches_every_socket_of_its_owner(
    market, subscribe_client, live_auction, first_bidder, second_bidder
):
    await first_bidder.place_bid(live_auction, 50_000)
    sockets = [await subscribe_client(first_bidder) for _ in range(2)]
    market.advance_clock(seconds=1)

    await second_bidder.place_bid(live_auction, 51_000)

    expected_notification = (await first_bidder.list_items("/notifications"))[0]
    for socket in sockets:
        events = await socket.receive_events_until(type="notification")
        assert events[-1]["notification"] == expected_notification


async def test_notification_reaches_no_other_partner(
    market, subscribe_client, live_auction, first_bidder, second_bidder
):
    await first_bidder.place_bid(live_auction, 50_000)
    socket = await subscribe_client(second_bidder)

    await second_bidder.place_bid(live_auction, 51_000)

    assert [event["type"] for event in await receive_pending_events(market, socket)] == ["auction"]


async def test_longest_notification_fits_in_an_event(market, subscribe_client, first_bidder):
    vehicle = await market.create_vehicle(make="🏍" * 80, model="🏍" * 80)
    auction = await market.create_auction(vehicle)
    await first_bidder.place_bid(auction, 50_000)
    socket = await subscribe_client(first_bidder)

    await cancel_auction(market, auction, "🏍" * 300)

    events = await socket.receive_events_until(type="notification")
    assert events[-1]["notification"]["message"].endswith("🏍" * 300)


async def test_proxy_changes_of_the_leader_publish_nothing(
    market, subscribe_client, live_auction, first_bidder
):
    await first_bidder.set_proxy_bid(live_auction, 55_000)
    socket = await subscribe_client(first_bidder)

    await first_bidder.set_proxy_bid(live_auction, 70_000)
    await first_bidder.delete(f"/auctions/{live_auction['id']}/proxy-bid")

    assert await receive_pending_events(market, socket) == []


async def test_bid_that_fails_at_commit_publishes_nothing(
    market, subscribe_client, live_auction, first_bidder, second_bidder
):
    await first_bidder.place_bid(live_auction, 50_000)
    socket = await subscribe_client(first_bidder)

    async with add_temporary_constraint(market, "bids", FAIL_SECOND_BID_AT_COMMIT):
        with pytest.raises(IntegrityError):
            await second_bidder.send_bid(live_auction, 51_000)

    assert await receive_pending_events(market, socket) == []
