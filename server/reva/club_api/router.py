from fastapi import APIRouter

router = APIRouter(tags=["club_api"])
