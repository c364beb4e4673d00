"""Valid request bodies. Keyword arguments replace fields, by their camelCase names."""

from datetime import timedelta
from itertools import count

PARTNER_NUMBERS = count(1)
UTR = "402918736455"
OTHER_UTR = "DEMOR52027031000000017"


def build_registration(**overrides):
    number = next(PARTNER_NUMBERS)
    return {
        "fullName": f"Dealer {number}",
        "businessName": f"Wheels {number}",
        "phone": str(9_000_000_000 + number),
        "email": f"dealer{number}@example.com",
        "city": "Pune",
    } | overrides


def build_vehicle(**overrides):
    return {
        "make": "Royal Enfield",
        "model": "Classic 350",
        "year": 2021,
        "kilometres": 18_420,
        "fuelType": "petrol",
        "city": "Pune",
        "state": "Maharashtra",
        "owners": 1,
    } | overrides


def build_auction_terms(start_at, duration=timedelta(hours=1), **overrides):
    return {
        "basePrice": 50_000,
        "marketValue": 500_000,
        "startAt": start_at.isoformat(),
        "endAt": (start_at + duration).isoformat(),
    } | overrides


def build_withdrawal(**overrides):
    return {
        "amount": 10_000,
        "accountHolder": "Account Holder",
        "accountNumber": "123456789012",
        "ifsc": "DEMO0001234",
    } | overrides
