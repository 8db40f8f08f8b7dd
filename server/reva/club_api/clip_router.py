from fastapi import APIRouter

router = APIRouter(tags=["club_api"])

MAX_BODY_BYTES_BY_PATH = {"/club-api/clips": 100 * 1024 * 1024}
