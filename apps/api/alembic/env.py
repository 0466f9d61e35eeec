from alembic import context
from sqlalchemy import Connection

from app.config import Settings
from app.db import create_database_engine
from app.models.knowledge import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings().database_url).begin() as connection:
        run_migrations(connection)
