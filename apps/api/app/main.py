from collections.abc import AsyncGenerator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.config import Settings
from app.db import create_database_engine
from app.error_handlers import handle_database_error, handle_validation_error
from app.routers import coach, health

MAX_BODY_BYTES = 64 * 1024


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncGenerator[dict[str, object]]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    yield {"engine": engine}
    engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    app = FastAPI(
        title="Ductus API",
        version="1.0.0",
        lifespan=open_resources,
        # The interactive page loads scripts from a third-party host.
        docs=None,
        exception_handlers={
            RequestValidationError: handle_validation_error,
            SQLAlchemyError: handle_database_error,
        },
    )
    app.state.settings = settings or Settings()
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.include_router(coach.router)
    app.include_router(health.router)
    return app
