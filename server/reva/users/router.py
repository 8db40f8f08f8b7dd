from fastapi import APIRouter

from reva.core.pagination import Page
from reva.runtime import Session
from reva.users import schemas, service
from reva.users.cities import CITIES_BY_ID, City
from reva.users.models import User
from reva.users.sessions import Caller, assign_push_token, lock_active_user

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(caller: Caller, session: Session) -> schemas.Profile:
    return service.build_profile(await session.get_one(User, caller.user_id))


@router.patch("/me")
async def update_profile(
    body: schemas.ProfileUpdate, caller: Caller, session: Session
) -> schemas.Profile:
    user = await lock_active_user(session, caller.user_id)
    service.apply_profile_update(user, body)
    return service.build_profile(user)


@router.put("/me/push-token", status_code=204)
async def set_push_token(body: schemas.PushTokenUpdate, caller: Caller, session: Session) -> None:
    await assign_push_token(session, caller.session_id, body)


@router.get("/cities")
async def list_cities() -> Page[City]:
    return Page(items=list(CITIES_BY_ID.values()))
