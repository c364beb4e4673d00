"""The release entry point, which `motoboli serve` runs."""

import gc

from starlette.types import ASGIApp

from motoboli.app import create_app
from motoboli.bank_transfers.gateway import BankTransferGateway
from motoboli.context import Adapters
from motoboli.core.clock import SystemClock
from motoboli.core.logs import configure_logging
from motoboli.core.middleware import AccessLogMiddleware, HttpsOnlyMiddleware
from motoboli.core.settings import ReleaseSettings
from motoboli.core.signing import Signer
from motoboli.mail.smtp import SmtpMailSender
from motoboli.media.storage import DirectoryMediaStorage

GC_ALLOCATION_THRESHOLD = 20_000


def create_release_app() -> ASGIApp:
    settings = ReleaseSettings()
    configure_logging()
    clock = SystemClock()
    adapters = Adapters(
        clock=clock,
        mail_sender=SmtpMailSender(settings, clock),
        payment_gateway=BankTransferGateway(settings, Signer(settings.secret_key)),
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
    app = create_app(settings, adapters)
    # With the default settings, the garbage collector takes about a tenth of each request's time.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # Wrapped outside FastAPI's error middleware, so that a 500 response is logged too.
    return AccessLogMiddleware(HttpsOnlyMiddleware(app))
