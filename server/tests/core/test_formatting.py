from datetime import datetime

import pytest

from motoboli.core.formatting import format_date_time, format_rupees


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [
        (0, "₹0"),
        (999, "₹999"),
        (1_000, "₹1,000"),
        (50_000, "₹50,000"),
        (120_000, "₹1,20,000"),
        (10_000_000, "₹1,00,00,000"),
    ],
)
def test_rupees_have_indian_grouping(amount, expected_text):
    assert format_rupees(amount) == expected_text


@pytest.mark.parametrize(
    ("instant", "expected_text"),
    [("2027-01-09T10:35:00Z", "9 Jan, 4:05 pm"), ("2027-01-31T18:30:00Z", "1 Feb, 12:00 am")],
)
def test_time_is_shown_in_indian_standard_time(instant, expected_text):
    assert format_date_time(datetime.fromisoformat(instant)) == expected_text
