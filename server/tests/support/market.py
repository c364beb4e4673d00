"""The application under test, with a fixed clock. Jobs run only when a test runs them."""

import shutil
from datetime import UTC, datetime, timedelta
from uuid import UUID

import httpx
from sqlalchemy import text

from dev.clock import FixedClock
from dev.gateway import FakeGateway
from dev.settings import DevSettings
from motoboli.app import create_app
from motoboli.context import Adapters
from motoboli.core.models import Base
from motoboli.core.signing import Signer
from motoboli.media.storage import DirectoryMediaStorage
from motoboli.payments.gateway import PaymentResult
from tests.support.client import ApiClient, read_json
from tests.support.mail import RecordingMailSender
from tests.support.operators import create_operator_account
from tests.support.payloads import build_auction_terms, build_registration, build_vehicle

BASE_URL = "https://testserver"
START_TIME = datetime(2027, 3, 10, 6, 30, tzinfo=UTC)


class Market:
    def __init__(self, database_url, media_directory):
        self.settings = DevSettings(database_url=database_url, public_url=BASE_URL)
        self.media_directory = media_directory
        self.clock = FixedClock(START_TIME)
        self.mail_sender = RecordingMailSender()
        self.gateway = FakeGateway(BASE_URL, Signer(self.settings.secret_key))
        storage = DirectoryMediaStorage(media_directory)
        self.adapters = Adapters(self.clock, self.mail_sender, self.gateway, storage)
        self.app = create_app(self.settings, self.adapters)
        self.context = self.app.state.context
        self.operator = None

    async def reset_state(self):
        async with self.context.database.begin_transaction() as session:
            for table in reversed(Base.metadata.sorted_tables):
                await session.execute(table.delete())
        shutil.rmtree(self.media_directory)
        self.media_directory.mkdir()
        self.clock.time = START_TIME
        self.gateway.results.clear()
        self.operator = await self.create_operator()
        self.mail_sender.deliveries.clear()

    async def close(self):
        await self.context.database.close()

    def advance_clock(self, **duration):
        self.clock.time += timedelta(**duration)

    async def run_jobs(self):
        await self.app.state.scheduler.run_all_jobs()

    async def run_jobs_after(self, **duration):
        self.advance_clock(**duration)
        await self.run_jobs()

    async def close_auction(self, auction):
        current_auction = await self.operator.get_auction(auction)
        self.clock.time = max(self.clock.time, datetime.fromisoformat(current_auction["endAt"]))
        await self.run_jobs()

    async def execute_sql(self, sql, **parameters):
        """Run sql in a transaction and return its rows, if it has any."""
        async with self.context.database.begin_transaction() as session:
            result = await session.execute(text(sql), parameters)
            return result.all() if result.returns_rows else None

    def create_client(self, **transport_options):
        transport = httpx.ASGITransport(self.app, **transport_options)
        return ApiClient(transport=transport, base_url=BASE_URL)

    async def sign_in(self, email):
        client = self.create_client()
        await client.post_json("/auth/code", {"email": email})
        body = {"email": email, "code": self.mail_sender.get_last_code(email)}
        client.use_session(await client.post_json("/auth/verify", body))
        return client

    async def create_operator(self):
        email = await create_operator_account(self.context.database, self.clock.now())
        return await self.sign_in(email)

    async def register_partner(self, **fields):
        """Return a pending partner whose address is unconfirmed."""
        client = self.create_client()
        client.use_session(await client.post_json("/partners", build_registration(**fields)))
        return client

    async def create_rejected_partner(self):
        partner = await self.register_partner()
        await self.operator.post_json(f"/partners/{partner.id}/reject", {"reason": "No licence"})
        return partner

    async def create_unconfirmed_partner(self, **fields):
        """Return a verified partner whose address is unconfirmed."""
        partner = await self.register_partner(**fields)
        await self.operator.post_json(f"/partners/{partner.id}/verify")
        return partner

    async def create_partner(self, balance=0, **fields):
        """Return a verified partner whose address is confirmed."""
        unconfirmed_partner = await self.create_unconfirmed_partner(**fields)
        partner = await self.sign_in(unconfirmed_partner.email)
        if balance:
            await self.fund_wallet(partner, balance)
        return partner

    async def suspend_partner(self, partner, reason="Unpaid purchases"):
        await self.operator.post_json(f"/partners/{partner.id}/suspend", {"reason": reason})

    async def fund_wallet(self, partner, amount):
        top_up = await partner.post_json("/top-ups", {"amount": amount})
        read_json(await self.send_payment_callback(top_up))

    async def send_payment_callback(self, top_up, *, is_paid=True):
        result = PaymentResult(UUID(top_up["id"]), top_up["amount"], is_paid)
        body, headers = self.gateway.build_callback(result)
        return await self.create_client().post("/payments/callback", content=body, headers=headers)

    async def create_vehicle(self, **fields):
        return await self.operator.post_json("/vehicles", build_vehicle(**fields))

    async def create_auction(self, vehicle=None, start_delay=timedelta(0), **terms):
        """Return an auction that is live, or scheduled if start_delay is positive."""
        vehicle = vehicle or await self.create_vehicle()
        body = build_auction_terms(self.clock.now() + start_delay, vehicleId=vehicle["id"], **terms)
        return await self.operator.post_json("/auctions", body)
