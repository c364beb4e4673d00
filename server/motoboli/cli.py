"""The `motoboli` command."""

import argparse
import asyncio
import inspect
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.auth.codes import reset_sign_in_state
from motoboli.auth.schemas import CodeRequest
from motoboli.core.clock import SystemClock
from motoboli.core.database import Database
from motoboli.core.errors import ApiError, DatabaseUnavailableError
from motoboli.core.settings import DatabaseSettings, ReleaseSettings, Settings
from motoboli.core.signing import Signer
from motoboli.partners.models import PartnerRole
from motoboli.partners.schemas import RegistrationRequest
from motoboli.partners.service import create_account
from motoboli.verification.service import suspend_operator
from motoboli.wallets.queries import find_wallet_discrepancies

# A client sends one frame: its token.
MAXIMUM_SOCKET_FRAME_BYTES = 4096
# Longer than the app's 30-second list refresh and a reverse proxy's idle timeout.
KEEP_ALIVE_SECONDS = 75
# Without a limit, one stalled upload keeps a worker from exiting.
SHUTDOWN_TIMEOUT_SECONDS = 30


def run_server(arguments: argparse.Namespace) -> None:
    ReleaseSettings()  # Report missing settings once, before any worker starts.
    uvicorn.run(
        "motoboli.main:create_release_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAXIMUM_SOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
    )


async def create_operator(arguments: argparse.Namespace) -> None:
    request = RegistrationRequest.model_validate(arguments)
    async with _begin_transaction() as session:
        await create_account(session, request, PartnerRole.OPERATOR, SystemClock().now())
    print(f"Created operator {request.email}")


async def remove_operator(arguments: argparse.Namespace) -> None:
    email = CodeRequest.model_validate(arguments).email
    async with _begin_transaction() as session:
        await suspend_operator(session, email)
    print(f"Removed operator {email}")


async def reset_sign_in_limits(arguments: argparse.Namespace) -> None:
    email = CodeRequest.model_validate(arguments).email
    async with _begin_transaction() as session:
        await reset_sign_in_state(session, Signer(Settings().secret_key), email)
    print(f"Reset the sign-in limits of {email}")


async def audit_wallets(_arguments: argparse.Namespace) -> None:
    async with _begin_transaction() as session:
        discrepancies = await find_wallet_discrepancies(session)
    for wallet, expected_total, expected_held in discrepancies:
        print(
            f"Wallet {wallet.partner_id}: total={wallet.total} held={wallet.held}, "
            f"expected total={expected_total} held={expected_held}"
        )
    if discrepancies:
        sys.exit(f"Wallets that differ from their transactions: {len(discrepancies)}")
    print("Every wallet matches its transactions")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="motoboli")
    commands = parser.add_subparsers(metavar="command", required=True)

    serve = commands.add_parser("serve", help="run the release server")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=2)
    serve.set_defaults(run_command=run_server)

    create = commands.add_parser("create-operator", help="create an operator account")
    for option in "--email", "--full-name", "--phone", "--city":
        create.add_argument(option, required=True)
    create.add_argument("--business-name", default="MotoBoli")
    create.set_defaults(run_command=create_operator)

    remove = commands.add_parser("remove-operator", help="end an operator's access")
    remove.add_argument("--email", required=True)
    remove.set_defaults(run_command=remove_operator)

    reset = commands.add_parser("reset-sign-in-limits", help="unblock an e-mail address")
    reset.add_argument("--email", required=True)
    reset.set_defaults(run_command=reset_sign_in_limits)

    audit = commands.add_parser("audit-wallets", help="compare wallets with their transactions")
    audit.set_defaults(run_command=audit_wallets)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        if inspect.iscoroutinefunction(arguments.run_command):
            asyncio.run(arguments.run_command(arguments))
        else:
            arguments.run_command(arguments)
    except ValidationError as error:
        sys.exit(_format_validation_error(error))
    except DatabaseUnavailableError as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {error.__cause__}")
    except ProgrammingError as error:
        sys.exit(f"Query failed ({error.orig}). Has `alembic upgrade head` been run?")
    except ApiError as error:
        sys.exit(error.message)


def _format_validation_error(error: ValidationError) -> str:
    """Name each invalid value as it was supplied: an environment variable or an option."""
    lines = []
    for item in error.errors():
        field_name = to_snake(str(item["loc"][0]))
        is_setting = field_name in ReleaseSettings.model_fields
        name = field_name.upper() if is_setting else "--" + field_name.replace("_", "-")
        lines.append(f"{name}: {item['msg']}")
    return "\n".join(lines)


@asynccontextmanager
async def _begin_transaction() -> AsyncIterator[AsyncSession]:
    database = Database(DatabaseSettings().database_url)
    try:
        async with database.begin_transaction() as session:
            yield session
    finally:
        await database.close()
