from collections.abc import Generator
from contextlib import contextmanager
from uuid import uuid4

from psycopg.sql import SQL, Identifier
from sqlalchemy import Connection, make_url, text

from app.db import create_database_engine


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Generator[Connection]:
    engine = create_database_engine(make_url(database_url).set(database="postgres"))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or "postgres"
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.exec_driver_sql(statement.format(Identifier(name)).as_string())


@contextmanager
def create_temporary_database(database_url: str) -> Generator[str]:
    """Yield the URL of an empty database on the server of `database_url`."""
    name = f"ductus_temporary_{uuid4().hex}"
    url = make_url(database_url).set(database=name).render_as_string(False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
