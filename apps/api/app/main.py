from collections.abc import AsyncGenerator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.config import Settings
from app.error_handlers import handle_database_error, handle_validation_error
from app.resources import Resources, open_resources
from app.routers import coach, health

MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncGenerator[dict[str, Resources]]:
        async with open_resources(settings or Settings()) as resources:
            yield {"resources": resources}

    app = FastAPI(
        title="Ductus API",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive page loads scripts from a third-party host.
        docs=None,
        # Traces would record client addresses.
        telemetry={"tracing": False, "logs": False},
        exception_handlers={
            RequestValidationError: handle_validation_error,
            SQLAlchemyError: handle_database_error,
        },
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.include_router(coach.router)
    app.include_router(health.router)
    return app
