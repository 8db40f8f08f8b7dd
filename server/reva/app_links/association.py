"""The files from which iOS and Android learn that this host's links open the app."""

from reva.core.settings import Settings

APP_LINK_PATTERNS = ("/invite/*", "/open/*")


def build_apple_association(settings: Settings) -> dict[str, object]:
    app_details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.app_bundle_id}"],
        "components": [{"/": pattern} for pattern in APP_LINK_PATTERNS],
    }
    return {"applinks": {"details": [app_details]}}


def build_android_association(settings: Settings) -> list[dict[str, object]]:
    # A statement without a fingerprint is invalid.
    if not settings.android_certificate_fingerprints:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.app_bundle_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
