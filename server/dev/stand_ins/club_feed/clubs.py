"""The invented clubs that the stand-in feed publishes."""

import csv
from pathlib import Path

from pydantic import BaseModel

# Identifiers only: nothing requests these URLs.
ID_PREFIX = "https://clubs.example"


class SampleClub(BaseModel):
    key: str
    name: str
    name_he: str
    city: str
    city_he: str
    address: str
    address_he: str
    lat: float
    lng: float
    court_count: int
    is_indoor: bool
    has_replay: bool
    policy_name: str
    # In shekels, for 90 minutes.
    peak_price: int
    start_interval_min: int
    is_open_on_shabbat: bool
    photo_names: str

    @property
    def location_id(self) -> str:
        return f"{ID_PREFIX}/{self.key}"

    def get_court_id(self, court_number: int) -> str:
        return f"{self.location_id}/courts/{court_number}"


with Path(__file__).with_name("clubs.csv").open(encoding="utf-8") as clubs_file:
    CLUBS_BY_KEY = {
        row["key"]: SampleClub.model_validate(row) for row in csv.DictReader(clubs_file)
    }
