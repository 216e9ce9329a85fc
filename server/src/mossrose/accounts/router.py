from fastapi import APIRouter, Request

from mossrose.accounts import service
from mossrose.accounts.dependencies import CurrentUser, limit_user_rate
from mossrose.accounts.schemas import (
    CredentialReplacement,
    Profile,
    ProfileUpdate,
    Session,
    SessionRequest,
)
from mossrose.accounts.tokens import create_token
from mossrose.community.content_check import check_content
from mossrose.core.dependencies import ResourcesDep, SessionDep
from mossrose.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from mossrose.heart_map.service import move_heart
from mossrose.realtime.publishing import EventPublisherDep

router = APIRouter(tags=["accounts"])


@router.post("/auth/session")
async def create_session(
    body: SessionRequest, request: Request, resources: ResourcesDep, session: SessionDep
) -> Session:
    """Exchange a credential for a token, and store the device's time zone."""
    address = get_client_address(request)
    if body.birth_year is None:
        await enforce_rate_limit(resources, limit=RateLimit.RECOVERY_ATTEMPTS, subject=address)
    else:
        await enforce_rate_limit(resources, limit=RateLimit.ACCOUNT_CREATIONS, subject=address)
        await service.ensure_account(
            session,
            credential=body.credential,
            birth_year=body.birth_year,
            time_zone=body.time_zone,
        )
    user = await service.authenticate_credential(session, credential=body.credential)
    user.time_zone = body.time_zone
    return Session(token=create_token(resources.settings, user), user=Profile.model_validate(user))


@router.put("/me/credential", dependencies=[limit_user_rate(RateLimit.RECOVERY_ATTEMPTS)])
async def replace_credential(
    body: CredentialReplacement,
    user: CurrentUser,
    resources: ResourcesDep,
    session: SessionDep,
    publisher: EventPublisherDep,
) -> Session:
    """Replace the recovery key. Only the returned token is valid afterwards."""
    await service.replace_credential(session, user=user, credential=body.credential)
    publisher.close_sockets_after_commit(user.id)
    return Session(token=create_token(resources.settings, user), user=Profile.model_validate(user))


@router.get("/me")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate,
    user: CurrentUser,
    session: SessionDep,
    resources: ResourcesDep,
    publisher: EventPublisherDep,
) -> Profile:
    if isinstance(body.display_name, str):
        check_content(body.display_name, field_name="displayName")
    if isinstance(body.country, str) and body.country != user.country:
        await enforce_rate_limit(resources, limit=RateLimit.HEART_CHANGES, subject=str(user.id))
    user.sqlmodel_update(body.model_dump(by_alias=False))
    if "country" in body.model_fields_set:
        await move_heart(session, publisher=publisher, user_id=user.id, country=user.country)
    return Profile.model_validate(user)
