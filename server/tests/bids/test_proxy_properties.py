"""Seeded random sequences of offers, through the API and through the pure resolution rule."""

import random
from operator import attrgetter, itemgetter

import pytest
from hypothesis import given, settings, strategies

from motoboli.bids.rules import Offer, resolve_offer
from tests.support.client import get_error
from tests.support.invariants import assert_invariants

OFFER_COUNT = 20
# Added to the highest maximum so far: below it, equal to it, and around one increment above it.
MAXIMUM_OFFSETS = (-3_000, -500, -1, 0, 0, 1, 499, 500, 501, 6_000)
# A narrow range of amounts makes ties frequent.
OFFER_SEQUENCES = strategies.lists(
    strategies.builds(Offer, amount=strategies.integers(1_000, 1_060))
)


@pytest.mark.parametrize("seed", range(8))
async def test_earliest_highest_maximum_leads_and_pays_no_more_than_it(market, live_auction, seed):
    generator = random.Random(seed)
    bidders = [await market.create_partner(balance=100_000) for _ in range(3)]
    leader, highest_maximum = bidders[0], 56_000
    await leader.set_proxy_bid(live_auction, highest_maximum)
    accepted_offers = [(leader, highest_maximum)]

    for _ in range(OFFER_COUNT):
        bidder = generator.choice([bidder for bidder in bidders if bidder is not leader])
        maximum_amount = highest_maximum + generator.choice(MAXIMUM_OFFSETS)
        response = await bidder.send_proxy_bid(live_auction, maximum_amount)
        if response.is_success:
            accepted_offers.append((bidder, maximum_amount))
        else:
            assert maximum_amount < response.json()["details"]["minimumBid"], get_error(response)

        # max returns the first of several equal items.
        leader, highest_maximum = max(accepted_offers, key=itemgetter(1))
        auction = await leader.get_auction(live_auction)
        assert auction["myBidStatus"] == "leading"
        assert auction["highestBid"] == calculate_second_price(accepted_offers)
        await assert_invariants(market.context.database)

    await market.close_auction(live_auction)
    sale = await leader.get_json(f"/sales/{live_auction['id']}")
    assert sale["price"] <= highest_maximum


@settings(derandomize=True, deadline=None, max_examples=300)
@given(offers=OFFER_SEQUENCES, min_increment=strategies.integers(1, 10))
def test_mixed_offers_resolve_to_the_earliest_highest_amount(offers, min_increment):
    minimum_bid, leading_offer, valid_offers = 1_000, None, []

    for offer in offers:
        if offer.amount < minimum_bid:
            continue
        valid_offers.append(offer)
        has_maximum = leading_offer is not None and leading_offer.is_proxy
        resolution = resolve_offer(
            offer,
            minimum_bid=minimum_bid,
            min_increment=min_increment,
            leader_maximum=leading_offer.amount if has_maximum else None,
        )
        leading_offer = offer if resolution.does_offer_lead else leading_offer
        minimum_bid = resolution.price + min_increment

        losing_amounts = [item.amount for item in valid_offers if item is not leading_offer]
        assert leading_offer is max(valid_offers, key=attrgetter("amount"))
        assert max(losing_amounts, default=1_000) <= resolution.price <= leading_offer.amount
        assert leading_offer.is_proxy or resolution.price == leading_offer.amount


def calculate_second_price(offers):
    """Return one increment above the second maximum, limited to the highest maximum."""
    *lower_maximums, highest_maximum = sorted(maximum_amount for _, maximum_amount in offers)
    return min(lower_maximums[-1] + 500, highest_maximum) if lower_maximums else 50_000
