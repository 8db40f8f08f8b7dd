from fastapi import APIRouter

router = APIRouter(tags=["slot_alerts"])
