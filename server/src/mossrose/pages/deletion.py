"""The web form that deletes an account by its recovery key."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse

from mossrose.accounts.credentials import normalize_credential
from mossrose.accounts.errors import UnknownCredentialError
from mossrose.accounts.service import authenticate_credential
from mossrose.core.dependencies import ResourcesDep, SessionDep, SettingsDep
from mossrose.core.errors import RateLimitedError
from mossrose.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from mossrose.deletion.service import AccountDeleterDep
from mossrose.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/delete-account")
async def get_deletion_page(settings: SettingsDep) -> HTMLResponse:
    return render_page(settings, "deletion.html")


@router.post("/delete-account")
async def submit_deletion_form(
    *,
    request: Request,
    resources: ResourcesDep,
    session: SessionDep,
    deleter: AccountDeleterDep,
    recovery_key: Annotated[str, Form()] = "",
    is_confirmed: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    def render_error(status: HTTPStatus, message: str) -> HTMLResponse:
        return render_page(
            resources.settings,
            "deletion.html",
            status=status,
            error_message=message,
            recovery_key=recovery_key,
        )

    if not is_confirmed:
        return render_error(HTTPStatus.UNPROCESSABLE_ENTITY, "Please tick the box to confirm.")
    try:
        address = get_client_address(request)
        await enforce_rate_limit(resources, limit=RateLimit.RECOVERY_ATTEMPTS, subject=address)
        user = await authenticate_credential(session, credential=normalize_credential(recovery_key))
    except RateLimitedError as error:
        return render_error(error.status, "That was a lot of tries. Please come back in an hour.")
    except (ValueError, UnknownCredentialError):
        return render_error(
            HTTPStatus.UNPROCESSABLE_ENTITY, "No account has that key. Please check it."
        )
    await deleter.delete_account(user)
    return render_page(resources.settings, "deletion_done.html")
