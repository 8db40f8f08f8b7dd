"""The two S3 operations that the adapter uses, on local files. Signatures are not checked."""

import hashlib
from pathlib import Path

import filetype
from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.responses import FileResponse

from reva.club_api.clip_router import MAX_UPLOAD_BYTES
from reva.core.middleware import set_body_limit

router = APIRouter(prefix="/storage")

STORAGE_DIRECTORY = Path(__file__).parents[1] / ".state"


def get_object_path(key: str) -> Path:
    return STORAGE_DIRECTORY / hashlib.sha256(key.encode()).hexdigest()


@router.put("/{key:path}")
async def put_object(key: str, request: Request) -> Response:
    set_body_limit(request.scope, MAX_UPLOAD_BYTES)
    STORAGE_DIRECTORY.mkdir(exist_ok=True)
    get_object_path(key).write_bytes(await request.body())
    return Response()


@router.get("/{key:path}")
def get_object(key: str) -> FileResponse:
    path = get_object_path(key)
    if not path.exists():
        raise HTTPException(404, f"Object {key} does not exist")
    return FileResponse(path, media_type=filetype.guess_mime(path))
