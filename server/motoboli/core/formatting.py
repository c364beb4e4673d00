import re
from datetime import datetime

from motoboli.core.clock import INDIAN_STANDARD_TIME


def format_rupees(amount: int) -> str:
    """Format amount with Indian digit grouping: 120000 becomes ₹1,20,000."""
    return "₹" + re.sub(r"(\d)(?=(\d\d)*\d{3}$)", r"\1,", str(amount))


def format_date_time(instant: datetime) -> str:
    """Format instant in Indian Standard Time: 9 Jan, 4:05 pm."""
    local_time = instant.astimezone(INDIAN_STANDARD_TIME)
    clock_time = f"{local_time:%I:%M %p}".lstrip("0").lower()
    return f"{local_time.day} {local_time:%b}, {clock_time}"
