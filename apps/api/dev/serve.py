"""Prepare the development database, then serve the API on the local network."""

import sys

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from app.commands.prepare_database import prepare_database
from app.config import Settings
from app.main import create_app
from dev.databases import create_database_if_missing, create_temporary_database


class DevelopmentSettings(Settings):
    # Every interface, so that a phone on the same network can connect.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    # Serve from a new database, which is dropped after SIGINT.
    use_temporary_database: bool = False


def serve(settings: DevelopmentSettings) -> None:
    create_database_if_missing(settings.database_url)
    prepare_database(settings)
    # The browser preview is on another origin. Phones do not need CORS.
    app = CORSMiddleware(
        create_app(settings), allow_origins=["*"], allow_methods=["GET", "POST"]
    )
    uvicorn.run(app, host=settings.api_host, port=settings.api_port, access_log=False)


def main() -> None:
    settings = DevelopmentSettings()
    try:
        if settings.use_temporary_database:
            with create_temporary_database(settings.database_url) as database_url:
                serve(settings.model_copy(update={"database_url": database_url}))
        else:
            serve(settings)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({reason}). "
            "Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/ductus."
            " Until then the coach answers offline."
        )


if __name__ == "__main__":
    main()
