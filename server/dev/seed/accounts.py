"""The demo accounts. Every person and business is fictional."""

from dataclasses import dataclass

from motoboli.partners.models import PartnerStatus


@dataclass(frozen=True)
class SeedAccount:
    email: str
    full_name: str
    business_name: str
    city: str
    # Set for the accounts that the preview offers as test logins.
    description: str | None = None
    status: PartnerStatus = PartnerStatus.VERIFIED
    opening_balance: int = 0


OPERATOR = SeedAccount("operator@example.com", "Meera Nair", "MotoBoli", "Pune", "Operator")
MAIN_PARTNER = SeedAccount(
    "asha@example.com",
    "Asha Kulkarni",
    "Kulkarni Two Wheelers",
    "Pune",
    "Dealer with bids, wins and funds",
    opening_balance=100_000,
)
COMPETING_PARTNERS = (
    SeedAccount(
        "imran@example.com",
        "Imran Shaikh",
        "Sahyadri Motors",
        "Nashik",
        "Second dealer, to bid against",
        opening_balance=300_000,
    ),
    SeedAccount(
        "gurpreet@example.com", "Gurpreet Gill", "Gill Auto Deals", "Thane", opening_balance=300_000
    ),
    SeedAccount(
        "lakshmi@example.com", "Lakshmi Rao", "Kaveri Bikes", "Bengaluru", opening_balance=300_000
    ),
)
PARTNERS = (
    MAIN_PARTNER,
    *COMPETING_PARTNERS,
    SeedAccount(
        "new@example.com", "Rohan Desai", "Desai Wheels", "Surat", "Dealer with an empty wallet"
    ),
    SeedAccount(
        "pending@example.com",
        "Vikram Jadhav",
        "Jadhav Auto Point",
        "Kolhapur",
        "Awaiting verification",
        PartnerStatus.PENDING,
    ),
    SeedAccount(
        "farah@example.com", "Farah Khan", "Deccan Riders", "Solapur", status=PartnerStatus.PENDING
    ),
    SeedAccount(
        "rejected@example.com",
        "Sunil Verma",
        "Verma Bike Bazaar",
        "Indore",
        "Rejected, can resubmit",
        PartnerStatus.REJECTED,
    ),
    SeedAccount(
        "suspended@example.com",
        "Kiran Patil",
        "Patil Motors",
        "Nagpur",
        "Suspended",
        PartnerStatus.SUSPENDED,
    ),
)
SEED_ACCOUNTS = (*PARTNERS[:2], OPERATOR, *PARTNERS[2:])
