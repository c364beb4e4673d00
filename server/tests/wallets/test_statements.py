import codecs
import csv
from datetime import datetime

import pytest

from tests.support.client import get_error
from tests.support.sales import set_sale_statuses
from tests.support.top_ups import start_top_up
from tests.support.withdrawals import request_withdrawal, send_withdrawal_decline

APRIL_START = datetime.fromisoformat("2027-04-01T00:00:00+05:30")


async def request_statement(market, partner, month="2027-03"):
    """Return the mail that carries the statement."""
    market.mail_sender.deliveries.clear()
    await partner.post_json("/wallet/statements", {"month": month})
    await market.run_jobs()
    [mail] = (mail for mail in market.mail_sender.list_mail(partner.email) if mail.csv_content)
    return mail


def read_columns(mail, *column_names):
    rows = csv.DictReader(mail.csv_content.decode("utf-8-sig").splitlines())
    return [tuple(row[name] for name in column_names) for row in rows]


async def test_running_total_follows_every_type_of_transaction(
    market, operator, first_bidder, live_auction
):
    await first_bidder.set_proxy_bid(live_auction, 60_000)
    await market.close_auction(live_auction)
    await set_sale_statuses(operator, live_auction, "refunded")
    await request_withdrawal(first_bidder, amount=30_000)

    mail = await request_statement(market, first_bidder)

    assert read_columns(mail, "Type", "Amount", "Money in", "Money out", "Wallet total") == [
        ("Opening total", "", "", "", "0"),
        ("Top-up", "100000", "100000", "", "100000"),
        ("Deposit held", "6000", "", "", "100000"),
        ("Deposit released", "1000", "", "", "100000"),
        ("Deposit settled", "5000", "", "5000", "95000"),
        ("Deposit refunded", "5000", "5000", "", "100000"),
        ("Withdrawal", "30000", "", "30000", "70000"),
    ]


async def test_unpaid_top_ups_are_omitted(market, partner):
    await start_top_up(partner)
    await market.send_payment_callback(await start_top_up(partner), is_paid=False)

    mail = await request_statement(market, partner)

    assert read_columns(mail, "Type", "Wallet total") == [("Opening total", "0")]


@pytest.mark.parametrize(
    ("month", "expected_rows"),
    [
        ("2027-02", [("2027-02-01 00:00", "0")]),
        ("2027-03", [("2027-03-01 00:00", "0"), ("2027-03-31 23:59", "1000")]),
        ("2027-04", [("2027-04-01 00:00", "1000"), ("2027-04-01 00:00", "3000")]),
    ],
)
async def test_month_ends_at_midnight_in_india(market, partner, month, expected_rows):
    market.clock.time = datetime.fromisoformat("2027-03-31T18:29:59Z")
    await market.fund_wallet(partner, 1_000)
    market.advance_clock(seconds=1)
    await market.fund_wallet(partner, 2_000)

    mail = await request_statement(market, partner, month)

    assert read_columns(mail, "Time (IST)", "Wallet total") == expected_rows


async def test_top_up_belongs_to_the_month_of_its_credit(market, partner):
    top_up = await start_top_up(partner, 10_000)
    market.clock.time = APRIL_START
    await market.send_payment_callback(top_up)

    mail = await request_statement(market, partner, "2027-04")

    assert read_columns(mail, "Type", "Wallet total") == [
        ("Opening total", "0"),
        ("Top-up", "10000"),
    ]


async def test_later_decline_does_not_change_a_finished_month(market, operator, first_bidder):
    withdrawal = await request_withdrawal(first_bidder)
    market.clock.time = APRIL_START
    expected_mail = await request_statement(market, first_bidder, "2027-03")

    await send_withdrawal_decline(operator, withdrawal)

    assert await request_statement(market, first_bidder, "2027-03") == expected_mail


async def test_withdrawal_returns_in_the_month_of_its_decline(market, operator, first_bidder):
    withdrawal = await request_withdrawal(first_bidder, amount=10_000)
    market.clock.time = APRIL_START
    await send_withdrawal_decline(operator, withdrawal)

    mail = await request_statement(market, first_bidder, "2027-04")

    assert read_columns(mail, "Type", "Money in", "Wallet total") == [
        ("Opening total", "", "90000"),
        ("Withdrawal returned", "10000", "100000"),
    ]


async def test_file_has_the_encoding_and_line_endings_that_excel_expects(market, partner):
    mail = await request_statement(market, partner)

    header = b"Time (IST),Type,Details,Amount,Money in,Money out,Wallet total\r\n"
    assert mail.csv_filename == "motoboli-statement-2027-03.csv"
    assert mail.csv_content.startswith(codecs.BOM_UTF8 + header)


@pytest.mark.parametrize("make", ["=1+1", "+1", "-1", "@SUM(A1)", 'Hero",=1+1,"', "हीरो"])
async def test_vehicle_name_stays_plain_text_in_one_cell(market, first_bidder, make):
    auction = await market.create_auction(await market.create_vehicle(make=make))
    await first_bidder.place_bid(auction, 50_000)

    mail = await request_statement(market, first_bidder)

    expected_details = f"Lot {auction['lotNumber']}: {make} Classic 350"
    assert read_columns(mail, "Details", "Amount")[-1] == (expected_details, "5000")


async def test_statement_shows_nothing_of_another_partner(market, partner, first_bidder):
    mail = await request_statement(market, partner)

    assert read_columns(mail, "Type", "Wallet total") == [("Opening total", "0")]


@pytest.mark.parametrize("month", ["2027-04", "2027-13", "2027-3", "March", "2027-03\n"])
async def test_future_or_malformed_month_is_an_error(partner, month):
    response = await partner.post("/wallet/statements", json={"month": month})

    assert get_error(response) == (422, "validation_failed")


async def test_statement_needs_a_confirmed_address(market):
    partner = await market.create_unconfirmed_partner()

    response = await partner.post("/wallet/statements", json={"month": "2027-03"})

    assert get_error(response) == (409, "email_unconfirmed")


async def test_statement_requests_are_rate_limited(partner):
    for _ in range(24):
        await partner.post_json("/wallet/statements", {"month": "2027-03"})

    response = await partner.post("/wallet/statements", json={"month": "2027-03"})

    assert get_error(response) == (429, "rate_limited")
