from tests.support.player import read_json


async def test_legal_links_come_from_settings_without_sign_in(client, settings):
    links = read_json(await client.get("/legal-links"))

    assert links == {"privacyUrl": settings.privacy_url, "termsUrl": settings.terms_url}
