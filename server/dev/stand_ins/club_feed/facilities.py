from dev.stand_ins.club_feed.clubs import SampleClub
from dev.stand_ins.club_feed.items import Item, build_item

TIERS_BY_POLICY_NAME = {
    "tiered": [
        {"minHoursBefore": 12, "refundPercent": 50},
        {"minHoursBefore": 6, "refundPercent": 25},
    ],
    "half": [{"minHoursBefore": 4, "refundPercent": 50}],
    "strict": [],
    "none": None,
}


def build_location(club: SampleClub, photos_url: str) -> dict[str, object]:
    return {
        "@type": "Place",
        "@id": club.location_id,
        "name": club.name,
        "reva:nameHe": club.name_he,
        "address": {
            "@type": "PostalAddress",
            "streetAddress": club.address,
            "addressLocality": club.city,
            "addressCountry": "IL",
            "reva:streetAddressHe": club.address_he,
            "reva:addressLocalityHe": club.city_he,
        },
        "geo": {"@type": "GeoCoordinates", "latitude": club.lat, "longitude": club.lng},
        "image": [
            {"@type": "ImageObject", "url": f"{photos_url}/{name}.jpg"}
            for name in club.photo_names.split()
        ],
        "reva:hasReplay": club.has_replay,
        "reva:cancellationTiers": TIERS_BY_POLICY_NAME[club.policy_name],
    }


def build_facility_item(club: SampleClub, photos_url: str) -> Item:
    setting = "IndoorFacility" if club.is_indoor else "OutdoorFacility"
    data: dict[str, object] = {
        "@type": "FacilityUse",
        "@id": f"{club.location_id}/padel",
        "name": "Padel",
        "location": build_location(club, photos_url),
        "beta:facilitySetting": f"https://openactive.io/ns-beta#{setting}",
        "individualFacilityUse": [
            {
                "@type": "IndividualFacilityUse",
                "@id": club.get_court_id(number),
                "name": f"Court {number}",
                "reva:nameHe": f"מגרש {number}",
            }
            for number in range(1, club.court_count + 1)
        ],
    }
    return build_item("FacilityUse", club.key, data)
