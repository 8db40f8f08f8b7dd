from datetime import timedelta
from uuid import UUID

from cachetools.func import ttl_cache

from reva.integrations.clip_storage import ClipStorage

URL_LIFETIME = timedelta(hours=1)
MAX_CACHED_URLS = 4096


def get_video_key(clip_id: UUID) -> str:
    return f"{clip_id}/video.mp4"


def get_thumbnail_key(clip_id: UUID) -> str:
    return f"{clip_id}/thumbnail"


@ttl_cache(MAX_CACHED_URLS, URL_LIFETIME.total_seconds() / 2)
def get_download_url(storage: ClipStorage, key: str) -> str:
    """Reuse a URL for half its lifetime, so that the phone's image cache recognises it."""
    return storage.create_download_url(key, URL_LIFETIME)
