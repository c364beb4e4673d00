import pytest

from tests.support.audit import list_audit_actions
from tests.support.client import get_error, read_json
from tests.support.notifications import list_notifications
from tests.support.row_locks import race_for_wallet
from tests.support.sales import send_sale_status, set_sale_statuses, win_auction
from tests.support.wallets import get_wallet_total

ALL_STATUSES = ["payment_due", "paid", "collected", "forfeited", "refunded"]


@pytest.mark.parametrize(
    ("earlier_statuses", "status", "expected_total"),
    [
        ([], "paid", 5_000),
        ([], "forfeited", 5_000),
        ([], "refunded", 10_000),
        (["paid"], "collected", 5_000),
        (["paid"], "refunded", 10_000),
    ],
)
async def test_only_a_refund_returns_the_deposit(
    market, operator, winner, won_auction, earlier_statuses, status, expected_total
):
    await set_sale_statuses(operator, won_auction, *earlier_statuses)

    sale = read_json(await send_sale_status(operator, won_auction, status))

    assert sale["status"] == status
    assert await get_wallet_total(market, winner) == expected_total


@pytest.mark.parametrize(
    ("earlier_statuses", "invalid_statuses"),
    [
        ([], ["payment_due", "collected"]),
        (["paid"], ["payment_due", "paid", "forfeited"]),
        (["paid", "collected"], ALL_STATUSES),
        (["forfeited"], ALL_STATUSES),
        (["refunded"], ALL_STATUSES),
    ],
)
async def test_any_other_transition_is_a_conflict(
    operator, won_auction, earlier_statuses, invalid_statuses
):
    await set_sale_statuses(operator, won_auction, *earlier_statuses)

    responses = [
        await send_sale_status(operator, won_auction, status) for status in invalid_statuses
    ]

    assert set(map(get_error, responses)) == {(409, "conflict")}


async def test_refund_excludes_the_excess_refunded_at_the_close(market, operator, winner):
    auction = await win_auction(market, winner, price=1_200)

    await set_sale_statuses(operator, auction, "refunded")

    assert await get_wallet_total(market, winner) == 10_000


async def test_two_operators_refund_once(market, operator, winner, won_auction):
    other_operator = await market.create_operator()

    _, response = await race_for_wallet(
        market,
        winner,
        send_sale_status(operator, won_auction, "refunded"),
        send_sale_status(other_operator, won_auction, "refunded"),
    )

    assert get_error(response) == (409, "conflict")
    assert await get_wallet_total(market, winner) == 10_000


async def test_refund_with_a_stale_previous_status_is_a_conflict(operator, won_auction):
    await set_sale_statuses(operator, won_auction, "paid")

    response = await send_sale_status(
        operator, won_auction, "refunded", previousStatus="payment_due"
    )

    assert get_error(response) == (409, "conflict")


async def test_auction_without_a_sale_is_not_found(operator, live_auction):
    response = await send_sale_status(operator, live_auction, "paid")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("status", "expected_ending"),
    [
        ("paid", "is ready to collect."),
        ("forfeited", "The ₹5,000 deposit is kept."),
        ("refunded", "₹5,000 is back in your wallet."),
    ],
)
async def test_transition_notifies_the_winner(
    operator, winner, won_auction, status, expected_ending
):
    await set_sale_statuses(operator, won_auction, status)

    [notification] = await list_notifications(winner, kind="sale_updated")
    assert notification["message"].endswith(expected_ending)


async def test_refund_after_payment_mentions_the_amount_paid_offline(
    market, operator, winner, won_auction
):
    await set_sale_statuses(operator, won_auction, "paid")
    market.advance_clock(hours=1)

    await set_sale_statuses(operator, won_auction, "refunded")

    notification, _ = await list_notifications(winner, kind="sale_updated")
    assert notification["message"].endswith("Our team will return the other ₹45,000 separately.")


@pytest.mark.parametrize("statuses", [["paid", "collected"], ["forfeited"], ["refunded"]])
async def test_each_transition_is_audited(market, operator, won_auction, statuses):
    await set_sale_statuses(operator, won_auction, *statuses)

    expected_actions = ["create_auction", *sorted(f"mark_sale_{status}" for status in statuses)]
    assert await list_audit_actions(market, won_auction["id"]) == expected_actions
