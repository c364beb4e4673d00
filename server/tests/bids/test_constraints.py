"""The schema rejects the states that the bidding rules exclude."""

import pytest
from sqlalchemy.exc import IntegrityError

STATEMENTS_BY_CONSTRAINT = {
    "bids_one_leader_idx": "UPDATE bids SET status = 'leading'",
    "bids_auction_id_sequence_number_key": "UPDATE bids SET sequence_number = 1",
    "wallet_transactions_ref_id_idx": "UPDATE wallet_transactions SET type = 'settle'",
    "wallets_balance_check": "UPDATE wallets SET held = total + 1",
    "auctions_highest_bid_check": "UPDATE auctions SET base_price = 60000",
    "auctions_highest_bidder_check": "UPDATE auctions SET highest_bidder_id = NULL",
    "auctions_leader_maximum_check": "UPDATE auctions SET leader_maximum = highest_bid - 1",
    "auctions_prices_check": "UPDATE auctions SET market_value = base_price - 1",
    "auctions_schedule_check": "UPDATE auctions SET end_at = start_at",
    "auctions_open_vehicle_idx": (
        "UPDATE auctions SET vehicle_id = (SELECT id FROM vehicles LIMIT 1)"
    ),
}


@pytest.mark.parametrize("constraint_name", STATEMENTS_BY_CONSTRAINT)
async def test_constraint_rejects_invalid_state(
    market, live_auction, first_bidder, second_bidder, constraint_name
):
    await market.create_auction()
    await first_bidder.place_bid(live_auction, 50_000)
    await second_bidder.place_bid(live_auction, 51_000)

    with pytest.raises(IntegrityError, match=constraint_name):
        await market.execute_sql(STATEMENTS_BY_CONSTRAINT[constraint_name])
