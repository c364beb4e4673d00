"""Prepares the dev database and runs the dev server."""

import asyncio
import sys

import asyncpg
import uvicorn

from dev.database import prepare_database
from dev.main import create_dev_adapters, create_dev_app
from dev.seed.market import seed_database
from dev.settings import DevSettings
from motoboli.context import AppContext
from motoboli.core.errors import DatabaseUnavailableError
from motoboli.core.logs import configure_logging


def main() -> None:
    settings = DevSettings()
    configure_logging()
    try:
        prepare_database(settings.database_url)
    except DatabaseUnavailableError as error:
        sys.exit(f"Cannot reach PostgreSQL ({error.__cause__}). Start it, or set DATABASE_URL.")
    except asyncpg.InsufficientPrivilegeError:
        sys.exit("The PostgreSQL role cannot create databases. Run: ALTER ROLE <name> CREATEDB")
    context = AppContext(settings, create_dev_adapters(settings))
    asyncio.run(seed_database(context, include_demo_data=settings.seed_data))
    print(f"Starting the API server at http://127.0.0.1:{settings.api_port}", flush=True)
    uvicorn.run(
        create_dev_app(settings),
        host="127.0.0.1",
        port=settings.api_port,
        # At the info level, each socket logs two lines between the printed sign-in codes.
        log_level="warning",
    )


if __name__ == "__main__":
    main()
