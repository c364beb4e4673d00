from tests.support.audit import list_audit_actions
from tests.support.client import get_error, read_json
from tests.support.top_ups import start_top_up
from tests.support.withdrawals import request_withdrawal


async def test_request_states_its_removal_date_and_deadline(partner):
    request = await partner.post_json("/deletion-requests")

    assert request["status"] == "open"
    assert request["requestedAt"] == "2027-03-10T06:30:00Z"
    assert request["removalAt"] == "2027-03-17T06:30:00Z"
    assert request["deadlineAt"] == "2027-04-09T06:30:00Z"


async def test_profile_shows_the_removal_date(partner):
    request = await partner.post_json("/deletion-requests")

    assert (await partner.get_json("/me"))["removalAt"] == request["removalAt"]


async def test_repeated_request_keeps_the_first_date(market, partner):
    first_request = await partner.post_json("/deletion-requests")
    market.advance_clock(days=1)

    assert await partner.post_json("/deletion-requests") == first_request


async def test_leading_bid_prevents_a_request(first_bidder, live_auction):
    await first_bidder.place_bid(live_auction, 50_000)

    response = await first_bidder.post("/deletion-requests")

    assert get_error(response) == (409, "leading_auction")


async def test_one_rupee_prevents_a_request(first_bidder):
    await request_withdrawal(first_bidder, amount=99_999)

    response = await first_bidder.post("/deletion-requests")

    assert get_error(response) == (409, "wallet_not_empty")


async def test_open_request_blocks_top_ups(partner):
    await partner.post_json("/deletion-requests")

    response = await partner.post("/top-ups", json={"amount": 10_000})

    assert get_error(response) == (409, "deletion_pending")


async def test_open_request_blocks_bids_and_proxy_bids(partner, live_auction):
    await partner.post_json("/deletion-requests")

    bid_response = await partner.send_bid(live_auction, 50_000)
    proxy_bid_response = await partner.send_proxy_bid(live_auction, 60_000)

    assert get_error(bid_response) == get_error(proxy_bid_response) == (409, "deletion_pending")


async def test_cancellation_allows_top_ups_again(partner):
    await partner.post_json("/deletion-requests")

    await partner.delete("/deletion-requests/mine")

    assert (await start_top_up(partner))["status"] == "pending"


async def test_cancellation_leaves_other_requests_open(market, partner):
    other_partner = await market.create_partner()
    request = await other_partner.post_json("/deletion-requests")

    read_json(await partner.delete("/deletion-requests/mine"))

    assert await other_partner.post_json("/deletion-requests") == request


async def test_operator_files_a_request_for_a_suspended_partner(market, operator, partner):
    await market.suspend_partner(partner)

    request = await operator.post_json(f"/partners/{partner.id}/deletion-requests")

    assert (request["partnerId"], request["status"]) == (partner.id, "open")


async def test_filed_request_is_audited(market, operator, partner):
    await market.suspend_partner(partner)

    await operator.post_json(f"/partners/{partner.id}/deletion-requests")

    assert "file_deletion_request" in await list_audit_actions(market, partner.id)


async def test_operator_cannot_file_a_request_for_a_verified_partner(operator, partner):
    response = await operator.post(f"/partners/{partner.id}/deletion-requests")

    assert get_error(response) == (409, "conflict")


async def test_operator_cannot_file_a_request_for_a_funded_wallet(market, operator, first_bidder):
    await market.suspend_partner(first_bidder)

    response = await operator.post(f"/partners/{first_bidder.id}/deletion-requests")

    assert get_error(response) == (409, "wallet_not_empty")
