"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from mossrose.adapters import Adapters, create_adapters
from mossrose.core.body_limit import BodyLimitMiddleware
from mossrose.core.cache_control import NoStoreMiddleware
from mossrose.core.discovery import import_feature_modules
from mossrose.core.error_handling import register_error_handler
from mossrose.core.logs import RequestLogMiddleware
from mossrose.core.memory import configure_memory_management
from mossrose.core.resources import open_resources
from mossrose.core.schemas import ErrorResponse
from mossrose.core.startup import initialize_process
from mossrose.realtime.openapi import realtime_webhooks
from mossrose.settings import Settings


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes and middleware, which need no settings."""
    app = FastAPI(
        title="Mossrose API",
        version=version("mossrose"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        webhooks=realtime_webhooks,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for module in import_feature_modules("router"):
        app.include_router(module.router)
    register_error_handler(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, adapters) as resources:
            app.state.resources = resources
            yield

    return create_api(manage_resources)


def create_production_app() -> FastAPI:
    """The factory that each uvicorn worker process calls."""
    settings = initialize_process()
    app = create_app(settings, create_adapters(settings))
    structlog.configure(cache_logger_on_first_use=True)
    configure_memory_management()
    return app
