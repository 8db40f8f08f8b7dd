import pytest

from tests.support.player import read_json


async def test_profile_update_is_stored(player):
    update = {
        "displayName": "נועה לוי",
        "level": 4.5,
        "side": "left",
        "style": "attacking",
        "availability": [{"weekday": 6, "startMin": 1320, "endMin": 60}],
        "homeCity": "haifa",
        "notifyPrefs": {"gameReminderMin": 60, "paymentReminders": False},
    }

    await player.patch("/me", update)

    assert (await player.get_json("/me")).items() >= update.items()


@pytest.mark.parametrize("update", [{"side": "left"}, {"level": 3.6}])
async def test_update_keeps_earned_level(factory, update):
    player = await factory.create_player(level=3.6)

    assert read_json(await player.patch("/me", update))["level"] == 3.6


async def test_location_is_rounded_to_about_one_kilometre(player):
    profile = read_json(await player.patch("/me", {"location": {"lat": 32.0853, "lng": 34.7818}}))

    assert profile["location"] == {"lat": 32.09, "lng": 34.78}


async def test_display_name_loses_direction_marks_and_extra_spaces(player):
    profile = read_json(await player.patch("/me", {"displayName": " \u202eNoa \n Levi "}))

    assert profile["displayName"] == "Noa Levi"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("level", 3.2),
        ("level", 7.5),
        ("displayName", " "),
        ("displayName", "n" * 41),
        ("homeCity", "atlantis"),
        ("side", None),
        ("phone", "0522345678"),
    ],
)
async def test_invalid_update_names_field(player, field, value):
    response = await player.patch("/me", {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
