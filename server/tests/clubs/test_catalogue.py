async def test_club_lists_its_courts_in_order(factory, player):
    club = await factory.create_club()
    for number in (2, 1):
        await factory.create_court(club, number)

    [listed_club] = (await player.get_json("/clubs"))["items"]

    assert [court["name"] for court in listed_club["courts"]] == ["Court 1", "Court 2"]


async def test_club_without_courts_is_not_listed(factory, player):
    await factory.create_club()

    assert (await player.get_json("/clubs"))["items"] == []


async def test_first_photo_is_cover_photo(factory, player):
    club = await factory.create_club(photo_urls=["https://club.test/1", "https://club.test/2"])

    assert (await player.get_json(f"/clubs/{club.id}"))["photoUrl"] == "https://club.test/1"
