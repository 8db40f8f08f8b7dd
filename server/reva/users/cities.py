import csv
from importlib import resources

from reva.core.schemas import Schema


class City(Schema):
    id: str
    name: str
    name_he: str
    lat: float
    lng: float


def load_cities() -> dict[str, City]:
    text = resources.files("reva.users").joinpath("cities.csv").read_text(encoding="utf-8")
    return {row["id"]: City.model_validate(row) for row in csv.DictReader(text.splitlines())}


CITIES_BY_ID = load_cities()
