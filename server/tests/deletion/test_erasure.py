from unittest.mock import DEFAULT, AsyncMock

import pytest

from motoboli.deletion import jobs
from tests.support.auctions import watch_auction
from tests.support.client import get_error
from tests.support.deletion import is_erased
from tests.support.sales import set_sale_statuses, win_auction
from tests.support.withdrawals import (
    request_withdrawal,
    send_full_withdrawal,
    send_withdrawal_completion,
    send_withdrawal_decline,
)

REGISTRATION = {
    "fullName": "Zubin Qureshi",
    "businessName": "Zephyr Two Wheelers",
    "phone": "9000054321",
    "email": "zubin@example.com",
    "city": "Zunheboto",
    "licenceNo": "TL-ZZ-4471",
}
BANK_ACCOUNT = {
    "accountHolder": "Z Qureshi HUF",
    "accountNumber": "556677889900112",
    "ifsc": "ZZZZ0004471",
}
PERSONAL_VALUES = {*REGISTRATION.values(), *BANK_ACCOUNT.values()}


@pytest.fixture
async def partner_to_erase(market, operator, second_bidder, live_auction):
    """Has used every feature, emptied their wallet and requested deletion."""
    partner = await market.create_partner(balance=20_000, **REGISTRATION)
    await watch_auction(partner, live_auction)
    await partner.place_bid(live_auction, 50_000, idempotency_key=REGISTRATION["phone"])
    await second_bidder.place_bid(live_auction, 51_000)
    await set_sale_statuses(operator, await win_auction(market, partner), "paid", "collected")
    declined_withdrawal = await request_withdrawal(partner, **BANK_ACCOUNT)
    await send_withdrawal_decline(operator, declined_withdrawal, "Zubin Qureshi did not answer")
    withdrawal = await request_withdrawal(partner, amount=15_000, **BANK_ACCOUNT)
    await send_withdrawal_completion(operator, withdrawal)
    await partner.post_json("/deletion-requests")
    await partner.post_json("/wallet/statements", {"month": "2027-03"})
    return partner


async def find_personal_values(market):
    """Return each of PERSONAL_VALUES that occurs in any column of any table."""
    tables = await market.execute_sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    rows = [await market.execute_sql(f"SELECT * FROM {table.tablename}") for table in tables]
    database_text = " ".join(str(cell) for table_rows in rows for row in table_rows for cell in row)
    return {value for value in PERSONAL_VALUES if value in database_text}


async def read_financial_records(market):
    return [
        await market.execute_sql("SELECT * FROM bids ORDER BY id"),
        await market.execute_sql("SELECT * FROM sales ORDER BY auction_id"),
        await market.execute_sql("SELECT * FROM bank_references ORDER BY utr"),
        await market.execute_sql(
            "SELECT id, amount, status, bank_reference FROM wallet_transactions ORDER BY id"
        ),
    ]


async def test_personal_data_remains_for_seven_days(market, partner_to_erase):
    await market.run_jobs_after(days=7, seconds=-1)

    assert await find_personal_values(market) == PERSONAL_VALUES


async def test_erasure_leaves_no_personal_data_in_any_table(market, partner_to_erase):
    await market.run_jobs_after(days=7)

    assert await find_personal_values(market) == set()


async def test_erasure_removes_what_operators_entered_for_a_suspended_partner(market, operator):
    partner = await market.create_partner(balance=20_000, **REGISTRATION)
    await market.suspend_partner(partner, reason="Zubin Qureshi has closed his shop")
    response = await send_full_withdrawal(
        operator, partner, idempotencyKey=partner.email, **BANK_ACCOUNT
    )
    await send_withdrawal_completion(operator, response.json())
    await operator.post_json(f"/partners/{partner.id}/deletion-requests")

    await market.run_jobs_after(days=7)

    assert await find_personal_values(market) == set()


async def test_rejected_partner_can_be_erased(market, operator):
    partner = await market.register_partner(**REGISTRATION)
    await operator.post_json(f"/partners/{partner.id}/reject", {"reason": "TL-ZZ-4471 has expired"})
    await partner.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert await find_personal_values(market) == set()


@pytest.mark.parametrize("table_name", ["notifications", "watchlist_entries", "auth_sessions"])
async def test_erasure_deletes_the_partners_activity(market, partner_to_erase, table_name):
    await market.run_jobs_after(days=7)

    sql = f"SELECT * FROM {table_name} WHERE partner_id = :id"
    assert await market.execute_sql(sql, id=partner_to_erase.id) == []


async def test_erasure_keeps_financial_records(market, partner_to_erase):
    expected_records = await read_financial_records(market)

    await market.run_jobs_after(days=7)

    assert await is_erased(market, partner_to_erase)
    assert await read_financial_records(market) == expected_records


async def test_erasure_keeps_other_partners_data(market, operator, partner, first_bidder):
    await request_withdrawal(first_bidder)
    expected_withdrawals = await operator.list_items("/withdrawals")
    expected_notifications = await first_bidder.list_items("/notifications")
    await partner.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert await operator.list_items("/withdrawals") == expected_withdrawals
    assert await first_bidder.list_items("/notifications") == expected_notifications


async def test_erasure_revokes_tokens(market, partner):
    await partner.post_json("/deletion-requests")

    await market.run_jobs_after(days=7)

    assert get_error(await partner.get("/me")) == (401, "unauthenticated")


async def test_erased_address_can_register_again(market, partner):
    await partner.post_json("/deletion-requests")
    await market.run_jobs_after(days=7)

    new_partner = await market.create_partner(email=partner.email)

    assert new_partner.id != partner.id


async def test_cancelled_request_erases_nothing(market, partner):
    await partner.post_json("/deletion-requests")
    await partner.delete("/deletion-requests/mine")

    await market.run_jobs_after(days=7)

    assert await partner.get_json("/me") == partner.profile


async def test_failed_erasure_does_not_block_the_next(market, monkeypatch):
    partners = [await market.create_partner() for _ in range(2)]
    for partner in partners:
        await partner.post_json("/deletion-requests")
    erase_account = AsyncMock(wraps=jobs.erase_account, side_effect=[RuntimeError, DEFAULT])
    monkeypatch.setattr(jobs, "erase_account", erase_account)

    await market.run_jobs_after(days=7)

    assert sorted([await is_erased(market, partner) for partner in partners]) == [False, True]
