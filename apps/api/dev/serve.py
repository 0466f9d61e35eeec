"""Prepare the development database, then serve the API on the local network."""

import sys

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from app.config import Settings
from app.db import create_database_engine, migrate_database
from app.main import create_app
from dev.databases import create_database_if_missing


class DevelopmentSettings(Settings):
    # Every interface, so that a phone on the same network can connect.
    api_host: str = "0.0.0.0"
    api_port: int = 8000


def prepare_database(settings: Settings) -> None:
    create_database_if_missing(settings.database_url)
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    engine.dispose()


def serve(settings: DevelopmentSettings) -> None:
    try:
        prepare_database(settings)
    except OperationalError:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(settings.database_url)}: "
            "start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/ductus."
            " Until then the coach answers offline."
        )
    # The browser preview is on another origin. Phones do not need CORS.
    app = CORSMiddleware(
        create_app(settings), allow_origins=["*"], allow_methods=["GET", "POST"]
    )
    print(f"Ductus API: http://localhost:{settings.api_port}", flush=True)
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        access_log=False,
        log_level="warning",
    )


if __name__ == "__main__":
    serve(DevelopmentSettings())
