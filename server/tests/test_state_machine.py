"""Random sequences of operations, compared after each step with a model of the wallet totals."""

import asyncio
import math

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.auctions import cancel_auction
from tests.support.client import get_error, read_json
from tests.support.invariants import assert_invariants
from tests.support.sales import send_sale_status
from tests.support.withdrawals import (
    send_withdrawal,
    send_withdrawal_completion,
    send_withdrawal_decline,
)

RANDOM_SEED = 2
SUSPENDED = (401, "account_suspended")
# Small enough that some funds checks fail.
INITIAL_BALANCES = (30_000, 7_000, 15_000)
# The first is below the minimum deposit, so that a win can refund the excess.
BASE_PRICES = (1_000, 50_000)
SETTINGS = settings(
    max_examples=8,
    stateful_step_count=40,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)


def sample_attribute(name):
    """Return a strategy that draws from the state machine's list of that name."""
    return st.runner().flatmap(lambda machine: st.sampled_from(tuple(getattr(machine, name))))


PARTNERS = sample_attribute("partners")
AUCTIONS = sample_attribute("live_auctions")
# A partner, an offset from the minimum bid, and whether the offer is a proxy bid.
OFFERS = st.tuples(PARTNERS, st.sampled_from([3_000, 0, 501, 40_000, -500]), st.booleans())
OFFER_LISTS = st.lists(OFFERS, min_size=2, max_size=4)


class MarketStateMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so this runs in a thread and sends its requests to event_loop."""

    def __init__(self, market, event_loop):
        super().__init__()
        self.market = market
        self.event_loop = event_loop
        self.run_coroutine(market.reset_state())
        self.operator = market.operator
        self.partners = [
            self.run_coroutine(market.create_partner(total)) for total in INITIAL_BALANCES
        ]
        self.expected_totals = {
            partner.id: total
            for partner, total in zip(self.partners, INITIAL_BALANCES, strict=True)
        }
        self.live_auctions = [self.create_auction(base_price) for base_price in BASE_PRICES]
        self.sold_auctions = []
        self.top_ups = []
        self.withdrawals = []
        self.credited_ids = set()

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def send_request(self, request):
        """Return the response. Only a conflict or a suspension is an expected error."""
        response = self.run_coroutine(request)
        is_expected_error = response.status_code == 409 or get_error(response) == SUSPENDED
        assert response.is_success or is_expected_error, response.text
        return response

    def credit_once(self, partner_id, source_id, amount):
        if source_id not in self.credited_ids:
            self.credited_ids.add(source_id)
            self.expected_totals[partner_id] += amount

    def create_auction(self, base_price):
        return self.run_coroutine(self.market.create_auction(basePrice=base_price))

    def reload_auction(self, auction):
        return self.run_coroutine(self.operator.get_auction(auction))

    def replace_finished_auctions(self):
        for index, auction in enumerate(map(self.reload_auction, self.live_auctions)):
            if auction["status"] != "live":
                self.live_auctions[index] = self.create_auction(auction["basePrice"])
            if auction["winnerId"]:
                self.sold_auctions.append(auction)
                self.expected_totals[auction["winnerId"]] -= calculate_part_payment(auction)

    @initialize(offers=OFFER_LISTS)
    def create_first_sales(self, offers):
        first_auction, second_auction = self.live_auctions
        self.place_bids(first_auction, offers)
        self.advance_time(second_auction, offers, minutes=60)

    @rule(auction=AUCTIONS, offers=OFFER_LISTS)
    def place_bids(self, auction, offers):
        for partner, offset, is_proxy in offers:
            send_offer = partner.send_proxy_bid if is_proxy else partner.send_bid
            response = self.send_request(send_offer(auction, auction["minimumBid"] + offset))
            if response.is_success:
                auction.update(response.json()["auction"])
                self.check_wallets_and_auctions()

    @rule(partner=PARTNERS, auction=AUCTIONS)
    def stop_proxy_bid(self, partner, auction):
        self.send_request(partner.delete(f"/auctions/{auction['id']}/proxy-bid"))

    # The next two rules bid first; otherwise most auctions would end with no deposit held.
    @rule(auction=AUCTIONS, offers=OFFER_LISTS)
    def cancel_auction(self, auction, offers):
        self.place_bids(auction, offers)
        self.run_coroutine(cancel_auction(self.market, auction))
        self.replace_finished_auctions()

    @rule(auction=AUCTIONS, offers=OFFER_LISTS, minutes=st.sampled_from([60, 59, 31, 24 * 60]))
    def advance_time(self, auction, offers, minutes):
        self.place_bids(auction, offers)
        self.run_coroutine(self.market.run_jobs_after(minutes=minutes))
        self.replace_finished_auctions()

    @precondition(lambda self: self.sold_auctions)
    @rule(
        auction=sample_attribute("sold_auctions"),
        status=st.sampled_from(["refunded", "paid", "collected", "forfeited"]),
    )
    def set_sale_status(self, auction, status):
        response = self.send_request(send_sale_status(self.operator, auction, status))
        if response.is_success and status == "refunded":
            self.credit_once(auction["winnerId"], auction["id"], calculate_part_payment(auction))

    @rule(partner=PARTNERS, amount=st.sampled_from([1_000, 12_345]))
    def start_top_up(self, partner, amount):
        response = self.send_request(partner.post("/top-ups", json={"amount": amount}))
        if response.is_success:
            self.top_ups.append(response.json() | {"partnerId": partner.id})

    @precondition(lambda self: self.top_ups)
    @rule(top_up=sample_attribute("top_ups"), is_paid=st.booleans())
    def send_payment_callback(self, top_up, is_paid):
        read_json(self.run_coroutine(self.market.send_payment_callback(top_up, is_paid=is_paid)))
        if is_paid:
            self.credit_once(top_up["partnerId"], top_up["id"], top_up["amount"])

    @rule(partner=PARTNERS, amount=st.sampled_from([1, 1_000, 6_000]))
    def request_withdrawal(self, partner, amount):
        response = self.send_request(send_withdrawal(partner, amount=amount))
        if response.is_success:
            self.withdrawals.append(response.json() | {"partnerId": partner.id})
            self.expected_totals[partner.id] -= amount

    @precondition(lambda self: self.withdrawals)
    @rule(withdrawal=sample_attribute("withdrawals"), is_paid=st.booleans())
    def finish_withdrawal(self, withdrawal, is_paid):
        if is_paid:
            utr = withdrawal["id"][-12:]
            self.send_request(send_withdrawal_completion(self.operator, withdrawal, utr))
        elif self.send_request(send_withdrawal_decline(self.operator, withdrawal)).is_success:
            self.credit_once(withdrawal["partnerId"], withdrawal["id"], withdrawal["amount"])

    @rule(action=st.sampled_from(["reinstate", "suspend"]))
    def change_suspension(self, action):
        path = f"/partners/{self.partners[-1].id}/{action}"
        self.send_request(self.operator.post(path, json={"reason": "Under review"}))

    @invariant()
    def check_wallets_and_auctions(self):
        self.run_coroutine(assert_invariants(self.market.context.database))

    @invariant()
    def check_totals_match_the_model(self):
        rows = self.run_coroutine(
            self.market.execute_sql("SELECT partner_id::text, total FROM wallets")
        )
        assert dict(rows) == self.expected_totals | {self.operator.id: 0}


def calculate_part_payment(auction):
    price = auction["highestBid"]
    return min(max(math.ceil(price / 10), 2_000), price)


async def test_random_operations_keep_every_invariant(market):
    event_loop = asyncio.get_running_loop()

    @seed(RANDOM_SEED)
    def create_machine():
        return MarketStateMachine(market, event_loop)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
