"""Signed media URLs, which need no Authorization header."""

from datetime import datetime, timedelta

from motoboli.core.clock import INDIAN_STANDARD_TIME
from motoboli.core.signing import Signer

# Counted from midnight, so a URL is valid for at least 7 days and identical within a day.
URL_LIFETIME = timedelta(days=8)


class MediaUrlBuilder:
    def __init__(self, signer: Signer, now: datetime) -> None:
        local_time = now.astimezone(INDIAN_STANDARD_TIME)
        midnight = local_time.replace(hour=0, minute=0, second=0, microsecond=0)
        self._expires = int((midnight + URL_LIFETIME).timestamp())
        self._signer = signer

    def build_url(self, file_name: str) -> str:
        signature = self._signer.create_signature("media", f"{file_name}:{self._expires}")
        return f"/media/{file_name}?expires={self._expires}&signature={signature}"


def is_media_url_valid(
    signer: Signer, file_name: str, expires: int, signature: str, now: datetime
) -> bool:
    is_authentic = signer.is_signature_valid("media", f"{file_name}:{expires}", signature)
    return is_authentic and now.timestamp() < expires
