from reva.app_links.association import build_android_association


async def test_apple_association_lists_app_and_link_prefixes(client):
    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["DEVTEAM000.il.reva.app"], "components": [{"/": "/invite/*"}, {"/": "/open/*"}]}
    ]


async def test_android_association_is_empty_without_fingerprints(client):
    assert (await client.get("/.well-known/assetlinks.json")).json() == []


def test_android_association_lists_package_and_fingerprints(settings):
    signed_settings = settings.model_copy(update={"android_certificate_fingerprints": ["AB:CD"]})

    [statement] = build_android_association(signed_settings)

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "il.reva.app",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
