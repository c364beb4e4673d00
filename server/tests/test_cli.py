import asyncio
import shlex

import pytest

from dev.database import replace_database_name
from motoboli import cli
from tests.support.client import get_error
from tests.support.sign_in import receive_code, submit_code, submit_wrong_codes

OPERATOR_OPTIONS = "--full-name 'Meera Nair' --phone '+91 90000 00100' --city Pune"


@pytest.fixture
def run_command(market, monkeypatch):
    """Run a command on the market's database. Return its exit message, or None on success."""
    monkeypatch.setenv("DATABASE_URL", market.settings.database_url)
    monkeypatch.setenv("SECRET_KEY", market.settings.secret_key.get_secret_value())
    monkeypatch.setenv("SUPPORT_PHONE", market.settings.support_phone)

    def run_main(command_line):
        monkeypatch.setattr("sys.argv", ["motoboli", *shlex.split(command_line)])
        try:
            return cli.main()
        except SystemExit as system_exit:
            return system_exit.code

    return lambda command_line: asyncio.to_thread(run_main, command_line)


@pytest.fixture(params=["total", "held"])
async def corrupt_wallet_owner(request, market, first_bidder):
    statement = f"UPDATE wallets SET {request.param} = {request.param} + :change WHERE total > 0"
    await market.execute_sql(statement, change=1)
    yield first_bidder
    await market.execute_sql(statement, change=-1)


async def test_created_operator_can_sign_in(market, run_command):
    await run_command(f"create-operator --email Meera@Example.com {OPERATOR_OPTIONS}")

    operator = await market.sign_in("meera@example.com")

    assert (operator.profile["role"], operator.profile["status"]) == ("operator", "verified")


async def test_create_operator_does_not_promote_a_partner(partner, run_command):
    exit_message = await run_command(f"create-operator --email {partner.email} {OPERATOR_OPTIONS}")

    assert exit_message == "This e-mail address is already registered"
    assert (await partner.get_json("/me"))["role"] == "partner"


async def test_each_invalid_option_is_named(run_command):
    options = "--email meera --full-name M --phone 9000000100 --city Pune"

    exit_message = await run_command(f"create-operator {options}")

    assert exit_message.splitlines() == [
        "--full-name: Enter 2 to 80 characters",
        "--email: Enter a valid e-mail address",
    ]


async def test_removed_operator_is_signed_out(operator, run_command):
    await run_command(f"remove-operator --email {operator.email}")

    assert get_error(await operator.get("/partners")) == (401, "unauthenticated")


async def test_removed_operator_cannot_sign_in(market, operator, run_command):
    await run_command(f"remove-operator --email {operator.email}")

    response = await submit_code(market, operator.email, await receive_code(market, operator.email))

    assert get_error(response) == (401, "account_suspended")


async def test_remove_operator_rejects_a_partner(partner, run_command):
    exit_message = await run_command(f"remove-operator --email {partner.email}")

    assert exit_message == "We could not find this operator."


async def test_reset_sign_in_limits_unblocks_an_address(market, partner, run_command):
    await submit_wrong_codes(market, partner.email, 20)

    await run_command(f"reset-sign-in-limits --email {partner.email.upper()}")

    assert (await market.sign_in(partner.email)).id == partner.id


async def test_audit_succeeds_for_consistent_wallets(
    market, first_bidder, second_bidder, live_auction, run_command, capsys
):
    await first_bidder.place_bid(live_auction, 50_000)
    await second_bidder.place_bid(live_auction, 51_000)
    await market.close_auction(live_auction)

    exit_message = await run_command("audit-wallets")

    assert exit_message is None
    assert capsys.readouterr().out == "Every wallet matches its transactions\n"


async def test_audit_fails_and_names_a_differing_wallet(corrupt_wallet_owner, run_command, capsys):
    exit_message = await run_command("audit-wallets")

    assert exit_message == "Wallets that differ from their transactions: 1"
    assert capsys.readouterr().out.startswith(f"Wallet {corrupt_wallet_owner.id}: ")


async def test_connection_failure_is_reported_in_one_line(database_url, run_command, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, "motoboli_missing"))

    (line,) = (await run_command("audit-wallets")).splitlines()

    assert line.startswith("Cannot connect to DATABASE_URL: ")
