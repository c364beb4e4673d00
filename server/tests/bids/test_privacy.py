import json

import pytest

MAXIMUM_AMOUNT = 876_543
MAXIMUM_DEPOSIT = 87_655


async def fetch_bodies(client, auction, *extra_paths):
    """Return the text of each response that describes auction to client."""
    auction_path = f"/auctions/{auction['id']}"
    paths = ["/auctions", "/auctions?status=closed", auction_path, f"{auction_path}/bids"]
    return json.dumps([await client.get_json(path) for path in (*paths, *extra_paths)])


def list_integers(json_text):
    integers = []
    json.loads(json_text, parse_int=lambda digits: integers.append(int(digits)))
    return integers


@pytest.fixture
async def auction(live_auction, first_bidder, second_bidder):
    """first_bidder's proxy bid leads, and second_bidder is outbid."""
    await second_bidder.place_bid(live_auction, 50_000)
    await first_bidder.set_proxy_bid(live_auction, MAXIMUM_AMOUNT)
    return live_auction


async def test_leader_and_operator_see_the_leader_id(auction, first_bidder, operator):
    for viewer in first_bidder, operator:
        assert (await viewer.get_auction(auction))["highestBidderId"] == first_bidder.id


async def test_winner_and_operator_see_the_winner_id(market, auction, first_bidder, operator):
    await market.close_auction(auction)

    for viewer in first_bidder, operator:
        assert (await viewer.get_auction(auction))["winnerId"] == first_bidder.id


@pytest.mark.parametrize("is_closed", [False, True])
async def test_competing_bidder_never_sees_the_leader_identity(
    market, auction, first_bidder, second_bidder, is_closed
):
    if is_closed:
        await market.close_auction(auction)

    bodies = await fetch_bodies(second_bidder, auction, "/bids/mine", "/notifications", "/wallet")

    for field_name in "id", "fullName", "businessName", "email", "phone":
        assert first_bidder.profile[field_name] not in bodies


async def test_owner_sees_the_maximum_and_its_hold(auction, first_bidder):
    detail = await first_bidder.get_auction(auction)
    [summary] = await first_bidder.list_items("/bids/mine")

    assert detail["myMaximumAmount"] == summary["myMaximumAmount"] == MAXIMUM_AMOUNT
    assert detail["myHeldDeposit"] == MAXIMUM_DEPOSIT


async def test_competing_bidder_never_sees_the_maximum_or_its_hold(auction, second_bidder):
    bodies = await fetch_bodies(second_bidder, auction, "/bids/mine", "/notifications", "/wallet")

    assert {MAXIMUM_AMOUNT, MAXIMUM_DEPOSIT}.isdisjoint(list_integers(bodies))
    assert "8,76,543" not in bodies


async def test_operator_never_sees_the_maximum_or_its_hold(auction, operator):
    bodies = await fetch_bodies(operator, auction, "/listings", "/partners?status=verified")

    available_balance = 100_000 - MAXIMUM_DEPOSIT
    assert {MAXIMUM_AMOUNT, MAXIMUM_DEPOSIT, available_balance}.isdisjoint(list_integers(bodies))


@pytest.mark.parametrize("amount", [50_000, 50_600, 60_000])
async def test_bid_response_omits_the_leader_maximum(auction, second_bidder, amount):
    response = await second_bidder.send_bid(auction, amount)

    assert {MAXIMUM_AMOUNT, MAXIMUM_DEPOSIT}.isdisjoint(list_integers(response.text))
