from pathlib import Path
from typing import Literal
from urllib.parse import urlsplit

from pydantic import SecretStr

from motoboli.core.settings import BankTransferSettings, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
# A URL without a host names the local socket.
LOCAL_HOSTS = (None, "localhost", "127.0.0.1", "::1")
DEFAULT_DATABASE_PORT = 5432


class DevSettings(Settings, BankTransferSettings):
    api_port: int = 8000
    seed_data: bool = True
    payment_gateway: Literal["fake", "bank_transfer"] = "fake"
    xdg_data_home: Path = Path.home() / ".local" / "share"

    database_url: str = "postgresql:///motoboli_dev"
    secret_key: SecretStr = SecretStr("development-only-key-for-a-loopback-server")
    support_phone: str = "9000000100"
    public_url: str = ""
    bank_account_holder: str = "MotoBoli Demo Account"
    bank_account_number: str = "000012345678"
    bank_ifsc: str = "DEMO0000001"
    bank_upi_id: str = "demo@invalid"

    def model_post_init(self, _context: object) -> None:
        self.public_url = self.public_url or f"http://localhost:{self.api_port}"

    @property
    def data_directory(self) -> Path:
        """Holds the media files and the clock offset that belong to this database.

        It is outside the checkout, because several checkouts can use one database.
        """
        url = urlsplit(self.database_url)
        host = "localhost" if url.hostname in LOCAL_HOSTS else url.hostname
        directory_name = f"{url.path.lstrip('/')}-{host}-{url.port or DEFAULT_DATABASE_PORT}"
        return self.xdg_data_home / "motoboli" / directory_name
