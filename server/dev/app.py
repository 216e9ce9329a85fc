"""The API with stand-in adapters, CORS for the browser preview, and the dev routes."""

from datetime import timedelta

from fastapi import APIRouter
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.adapters import create_dev_adapters
from dev.failure_injection import FailureInjectionMiddleware, add_failure_injection
from mossrose.accounts.dependencies import CurrentUser
from mossrose.accounts.tokens import create_token
from mossrose.app import create_app
from mossrose.core.dependencies import SettingsDep
from mossrose.core.startup import initialize_process

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/expired-token")
async def create_expired_token(user: CurrentUser, settings: SettingsDep) -> dict[str, str]:
    return {"token": create_token(settings, user, lifetime=timedelta(days=-1))}


def create_dev_app() -> ASGIApp:
    settings = initialize_process()
    adapters = create_dev_adapters(settings)
    app = create_app(settings, add_failure_injection(adapters, settings))
    app.add_middleware(FailureInjectionMiddleware)
    app.include_router(router)
    # Wrapping the whole app gives 500 responses CORS headers too.
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
