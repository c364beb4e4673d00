"""What the release server needs to run on loopback, without a reverse proxy."""

from pathlib import Path

from dev.smtp_server import SmtpServer

# What a TLS reverse proxy on the same host adds to each request.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def build_release_environment(
    database_url: str, media_directory: Path, smtp_server: SmtpServer
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "3f9c1b7e5a2d48c6a0e7b1d9f4c8a6e2",
        "PUBLIC_URL": "https://api.example.com",
        "MEDIA_DIRECTORY": str(media_directory),
        "SUPPORT_PHONE": "9000000100",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SENDER": "team@example.com",
        "SSL_CERT_FILE": smtp_server.authority_path,
        "BANK_ACCOUNT_HOLDER": "MotoBoli Test Account",
        "BANK_ACCOUNT_NUMBER": "000098765432",
        "BANK_IFSC": "TEST0000001",
        "BANK_UPI_ID": "test@invalid",
    }
