"""Reads the demo listings from listings.csv."""

import csv
from pathlib import Path
from typing import Literal

from motoboli.vehicles.schemas import VehicleInput

LISTINGS_PATH = Path(__file__).with_name("listings.csv")
ARTWORK_DIRECTORY = Path(__file__).parent.parent / "artwork"
PHOTO_VIEWS = ("side", "engine", "front", "rear")


class SeedListing(VehicleInput):
    # Without strict validation, so that the strings of a CSV row become integers.
    year: int
    kilometres: int
    owners: int

    artwork: str
    base_price: int
    market_value: int
    # Relative to the time of seeding.
    start_minutes: int
    end_minutes: int
    bid_count: int
    main_partner: Literal["", "watching", "outbid", "leading", "proxy"]
    condition: Literal["clean", "worn", "damaged", "unchecked"]
    # Empty unless the auction is cancelled at end_minutes instead of closed.
    cancellation_reason: str

    def list_media_paths(self) -> list[Path]:
        photo_paths = [ARTWORK_DIRECTORY / f"{self.artwork}-{view}.webp" for view in PHOTO_VIEWS]
        return [*photo_paths, *ARTWORK_DIRECTORY.glob(f"{self.artwork}.mp4")]


def read_seed_listings() -> list[SeedListing]:
    """Return the listings in the order of their start times."""
    with LISTINGS_PATH.open(newline="") as file:
        listings = [SeedListing.model_validate(row) for row in csv.DictReader(file)]
    return sorted(listings, key=lambda listing: listing.start_minutes)
