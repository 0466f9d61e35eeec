from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, create_engine

from app.config import API_DIRECTORY

# Well under the app's 20 s timeout, so that an outage is reported as a 503.
CONNECT_TIMEOUT_SECONDS = 3
POOL_SIZE = 20


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        database_url,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Bound parameters contain the question, which must not reach a log.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(
            Config(
                API_DIRECTORY / "alembic.ini", attributes={"connection": connection}
            ),
            "head",
        )
