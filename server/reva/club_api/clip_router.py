from fastapi import APIRouter, Request
from pydantic import ValidationError

from reva.clips.uploads import Recording, store_clip
from reva.club_api.keys import CallerClubId
from reva.club_api.schemas import ClipUpload, StoredClip
from reva.core.errors import InvalidFieldsError, PayloadTooLargeError
from reva.core.middleware import set_body_limit
from reva.runtime import AppRuntime

router = APIRouter(tags=["club_api"])

MAX_UPLOAD_BYTES = 100 * 1024 * 1024
MAX_THUMBNAIL_BYTES = 2 * 1024 * 1024
REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": ClipUpload.model_json_schema()}},
}


@router.post("/club-api/clips", status_code=201, openapi_extra={"requestBody": REQUEST_BODY})
async def upload_clip(request: Request, club_id: CallerClubId, runtime: AppRuntime) -> StoredClip:
    """Attach an MP4 video to the booking on that court at that time. The limit is 100 MiB."""
    set_body_limit(request.scope, MAX_UPLOAD_BYTES)
    # FastAPI would receive a declared form in full before it checks the API key.
    async with request.form(max_files=2, max_fields=len(ClipUpload.model_fields)) as form:
        try:
            upload = ClipUpload.model_validate(dict(form))
        except ValidationError as error:
            raise InvalidFieldsError(
                {str(item["loc"][0]): item["msg"] for item in error.errors()}
            ) from None
        if (upload.thumbnail.size or 0) > MAX_THUMBNAIL_BYTES:
            raise PayloadTooLargeError(f"thumbnail exceeds {MAX_THUMBNAIL_BYTES} bytes")
        recording = Recording(
            court_external_id=upload.court_id,
            start=upload.start,
            duration_sec=upload.duration_sec,
            video=upload.video.file,
            thumbnail=upload.thumbnail.file,
        )
        return StoredClip(id=await store_clip(runtime, club_id, recording))
