import asyncio
from dataclasses import dataclass

from motoboli.bids.semaphores import BidSemaphores
from motoboli.core.clock import Clock
from motoboli.core.database import Database
from motoboli.core.settings import Settings
from motoboli.core.signing import Signer
from motoboli.mail.sender import MailSender
from motoboli.media.storage import MediaStorage
from motoboli.payments.gateway import PaymentGateway
from motoboli.realtime.hub import EventHub

MAXIMUM_CONCURRENT_MEDIA_JOBS = 2


@dataclass(frozen=True)
class Adapters:
    """The external systems that an entry point chooses."""

    clock: Clock
    mail_sender: MailSender
    payment_gateway: PaymentGateway
    media_storage: MediaStorage


class AppContext:
    """The objects that the requests and jobs of one worker process share."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.clock = adapters.clock
        self.mail_sender = adapters.mail_sender
        self.payment_gateway = adapters.payment_gateway
        self.media_storage = adapters.media_storage
        self.database = Database(settings.database_url)
        self.signer = Signer(settings.secret_key)
        self.event_hub = EventHub()
        self.bid_semaphores = BidSemaphores()
        self.media_semaphore = asyncio.Semaphore(MAXIMUM_CONCURRENT_MEDIA_JOBS)
