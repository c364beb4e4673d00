"""The dev entry point: the real application with fake adapters and the dev routes."""

from dataclasses import dataclass

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.gateway import FakeGateway
from dev.mail import ConsoleMailSender
from dev.payment_router import create_payment_router
from dev.router import create_dev_router
from dev.settings import DevSettings
from motoboli.app import create_app
from motoboli.bank_transfers.gateway import BankTransferGateway
from motoboli.context import Adapters
from motoboli.core.signing import Signer
from motoboli.media.storage import DirectoryMediaStorage

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


@dataclass(frozen=True)
class DevAdapters(Adapters):
    clock: AdjustableClock
    mail_sender: ConsoleMailSender


def create_dev_adapters(settings: DevSettings) -> DevAdapters:
    signer = Signer(settings.secret_key)
    return DevAdapters(
        clock=AdjustableClock(settings.data_directory / "clock-offset"),
        mail_sender=ConsoleMailSender(),
        payment_gateway=(
            BankTransferGateway(settings, signer)
            if settings.payment_gateway == "bank_transfer"
            else FakeGateway(settings.public_url, signer)
        ),
        media_storage=DirectoryMediaStorage(settings.data_directory),
    )


def create_dev_app(settings: DevSettings) -> FastAPI:
    adapters = create_dev_adapters(settings)
    app = create_app(settings, adapters)
    app.include_router(create_dev_router(adapters.clock, adapters.mail_sender, app.state.scheduler))
    if isinstance(adapters.payment_gateway, FakeGateway):
        app.include_router(create_payment_router(adapters.payment_gateway))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
