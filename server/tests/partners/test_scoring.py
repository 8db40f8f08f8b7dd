"""Each expected score is worked out from the formula in the order of its terms:

0.4 × level closeness + 0.3 × availability overlap + 0.2 × style fit + 0.1 × distance closeness.
Unless a test says otherwise, both players are balanced, at level 3.5, in Tel Aviv and never free.
"""

import math

import pytest

SUNDAY, MONDAY, TUESDAY, SATURDAY = 0, 1, 2, 6
KM_PER_DEGREE = 6371 * math.pi / 180


def build_block(weekday, start_hour, end_hour):
    return {"weekday": weekday, "startMin": round(start_hour * 60), "endMin": round(end_hour * 60)}


def build_availability(blocks):
    return {"availability": [build_block(*block) for block in blocks]}


async def get_match(factory, viewer_fields, candidate_fields):
    viewer = await factory.create_player(**viewer_fields)
    candidate = await factory.create_player(**candidate_fields)
    return (await viewer.get_json(f"/players/{candidate.id}"))["match"]


async def test_score_sums_all_weighted_terms(factory):
    viewer = {"level": 3.6, "location": {"lat": 32, "lng": 34.8}}
    candidate = {"level": 4.1, "style": "attacking", "location": {"lat": 32.1, "lng": 34.8}}

    match = await get_match(
        factory,
        viewer | build_availability([(MONDAY, 18, 22)]),
        candidate | build_availability([(MONDAY, 19, 23)]),
    )

    expected = 0.4 * 0.75 + 0.3 * 0.75 + 0.2 * 0.5 + 0.1 * (1 - 0.1 * KM_PER_DEGREE / 30)
    assert match["score"] == pytest.approx(expected, abs=1e-9)


@pytest.mark.parametrize(
    ("level", "closeness"), [(3.5, 1), (3.6, 0.95), (2.5, 0.5), (5.4, 0.05), (5.5, 0), (7, 0)]
)
async def test_level_closeness_falls_to_zero_at_two_levels(factory, level, closeness):
    match = await get_match(factory, {}, {"level": level})

    assert match["score"] == pytest.approx(0.4 * closeness + 0.2 + 0.1)


@pytest.mark.parametrize(
    ("viewer_style", "candidate_style", "fit"),
    [
        ("attacking", "attacking", 1),
        ("balanced", "balanced", 1),
        ("balanced", "defensive", 0.5),
        ("attacking", "balanced", 0.5),
        ("defensive", "attacking", 0),
        ("attacking", "defensive", 0),
    ],
)
async def test_style_fit_follows_style_order(factory, viewer_style, candidate_style, fit):
    match = await get_match(factory, {"style": viewer_style}, {"style": candidate_style})

    assert match["score"] == pytest.approx(0.4 + 0.2 * fit + 0.1)


OVERLAP_CASES = {
    "identical": ([(MONDAY, 18, 22)], [(MONDAY, 18, 22)], 1),
    "candidate has more": ([(MONDAY, 18, 20)], [(MONDAY, 8, 23)], 1),
    "viewer has more": ([(MONDAY, 8, 23)], [(MONDAY, 18, 20)], 2 / 15),
    "adjacent blocks": ([(MONDAY, 18, 20)], [(MONDAY, 20, 22)], 0),
    "one minute": ([(MONDAY, 18, 20)], [(MONDAY, 20 - 1 / 60, 22)], 1 / 120),
    "viewer starts at 18:10": ([(MONDAY, 18 + 1 / 6, 20)], [(MONDAY, 17, 19)], 50 / 110),
    "both change at 18:10": ([(MONDAY, 18 + 1 / 6, 20)], [(MONDAY, 17, 18 + 1 / 6)], 0),
    "different weekday": ([(MONDAY, 18, 22)], [(TUESDAY, 18, 22)], 0),
    "past midnight": ([(MONDAY, 22, 2)], [(TUESDAY, 1, 5)], 1 / 4),
    "end above 1440": ([(MONDAY, 22, 26)], [(TUESDAY, 1, 5)], 1 / 4),
    "viewer past Saturday": ([(SATURDAY, 22, 1)], [(SUNDAY, 0, 2)], 1 / 3),
    "candidate past Saturday": ([(SUNDAY, 0, 2)], [(SATURDAY, 22, 1)], 1 / 2),
    "viewer blocks overlap": ([(MONDAY, 18, 21), (MONDAY, 19, 22)], [(MONDAY, 19, 21)], 2 / 4),
    "candidate blocks overlap": ([(MONDAY, 18, 22)], [(MONDAY, 18, 20), (MONDAY, 19, 21)], 3 / 4),
    "viewer has none": ([], [(MONDAY, 18, 22)], 0),
    "candidate has none": ([(MONDAY, 18, 22)], [], 0),
}


@pytest.mark.parametrize(
    ("viewer_blocks", "candidate_blocks", "fraction"), OVERLAP_CASES.values(), ids=OVERLAP_CASES
)
async def test_overlap_is_fraction_of_viewer_minutes(
    factory, viewer_blocks, candidate_blocks, fraction
):
    match = await get_match(
        factory, build_availability(viewer_blocks), build_availability(candidate_blocks)
    )

    assert match["score"] == pytest.approx(0.4 + 0.3 * fraction + 0.2 + 0.1)


async def test_shared_availability_is_split_at_midnight(factory):
    match = await get_match(
        factory, build_availability([(MONDAY, 20, 2)]), build_availability([(MONDAY, 23, 1)])
    )

    assert match["sharedAvailability"] == [build_block(MONDAY, 23, 24), build_block(TUESDAY, 0, 1)]


@pytest.mark.parametrize(
    ("lat", "closeness"), [(32, 1), (32.26, 1 - 0.26 * KM_PER_DEGREE / 30), (32.27, 0), (-32, 0)]
)
async def test_distance_closeness_falls_to_zero_at_30_km(factory, lat, closeness):
    match = await get_match(
        factory, {"location": {"lat": 32, "lng": 35}}, {"location": {"lat": lat, "lng": 35}}
    )

    assert match["score"] == pytest.approx(0.4 + 0.2 + 0.1 * closeness)


@pytest.mark.parametrize(
    ("lat", "lng", "expected_km"), [(32.1, 35, 11), (32, 35.1, 9), (-32, -145, 20_015)]
)
async def test_distance_is_reported_in_whole_kilometres(factory, lat, lng, expected_km):
    match = await get_match(
        factory, {"location": {"lat": 32, "lng": 35}}, {"location": {"lat": lat, "lng": lng}}
    )

    assert match["distanceKm"] == expected_km


async def test_distance_falls_back_to_home_city(factory):
    north_of_ashdod = {"lat": 31.9, "lng": 34.65}

    match = await get_match(factory, {"location": north_of_ashdod}, {"home_city": "ashdod"})

    assert match["distanceKm"] == 11
