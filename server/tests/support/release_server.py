"""The release server as a subprocess: the system clock, running jobs, SMTP and bank transfers."""

from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from itertools import count

from websockets.asyncio.client import connect

from dev.processes import TIMEOUT_SECONDS, find_free_port, run_server_module
from dev.release_environment import PROXY_HEADERS, build_release_environment
from motoboli.core.clock import SystemClock
from motoboli.core.database import Database
from tests.support.client import ApiClient
from tests.support.operators import create_operator_account
from tests.support.payloads import build_auction_terms, build_registration, build_vehicle

UTR_NUMBERS = count(700_000_000_001)


@asynccontextmanager
async def run_release_server(database_url, data_directory, smtp_server, **environment_overrides):
    """Run `motoboli serve` with one worker. Several servers can share all three arguments."""
    port = find_free_port()
    log_path = data_directory / f"server-{port}.log"
    arguments = ["motoboli", "serve", "--port", str(port), "--workers", "1"]
    environment = build_release_environment(database_url, data_directory, smtp_server)
    async with run_server_module(arguments, environment | environment_overrides, port, log_path):
        server = ReleaseServer(port, log_path, Database(database_url), smtp_server)
        try:
            yield server
        finally:
            await server.close()


class ReleaseServer:
    def __init__(self, port, log_path, database, smtp_server):
        self.port = port
        self.database = database
        self.smtp_server = smtp_server
        self._log_path = log_path
        self._clients = []

    def read_log(self):
        return self._log_path.read_text()

    def create_client(self, headers=PROXY_HEADERS):
        base_url = f"http://127.0.0.1:{self.port}"
        client = ApiClient(
            base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )
        self._clients.append(client)
        return client

    def connect_socket(self, headers=PROXY_HEADERS):
        url = f"ws://127.0.0.1:{self.port}/realtime"
        return connect(url, additional_headers=headers, proxy=None)

    async def create_operator(self):
        email = await create_operator_account(self.database, SystemClock().now())
        await self.create_client().post_json("/auth/code", {"email": email})
        return await self._enter_mailed_code(email)

    async def create_partner(self, operator, balance=0):
        """Return a verified partner with a confirmed address, funded by bank transfer."""
        result = await self.create_client().post_json("/partners", build_registration())
        partner = await self._enter_mailed_code(result["partner"]["email"])
        await operator.post_json(f"/partners/{partner.id}/verify")
        if balance:
            top_up = await partner.post_json("/top-ups", {"amount": balance})
            confirmation = {"utr": str(next(UTR_NUMBERS)), "amount": balance}
            await operator.post_json(f"/bank-transfers/{top_up['id']}/confirm", confirmation)
        return partner

    async def create_auction(self, operator, start_delay=timedelta(0), **terms):
        vehicle = await operator.post_json("/vehicles", build_vehicle())
        now = datetime.fromisoformat((await operator.get_json("/health"))["serverTime"])
        body = build_auction_terms(now + start_delay, vehicleId=vehicle["id"], **terms)
        return await operator.post_json("/auctions", body)

    async def close(self):
        for client in self._clients:
            await client.aclose()
        await self.database.close()

    async def _enter_mailed_code(self, email):
        client = self.create_client()
        body = {"email": email, "code": await self.smtp_server.wait_for_code(email)}
        client.use_session(await client.post_json("/auth/verify", body))
        return client
