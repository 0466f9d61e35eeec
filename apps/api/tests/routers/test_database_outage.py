from collections.abc import Generator
from contextlib import contextmanager

from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from app.config import Settings
from dev.databases import connect_to_maintenance_database
from tests.helpers import build_request, open_client


@contextmanager
def refuse_connections(settings: Settings) -> Generator[None]:
    """Close the test database's connections and refuse new ones."""
    name = make_url(settings.database_url).database
    with connect_to_maintenance_database(settings.database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        try:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                    " WHERE datname = :name AND usename = current_user"
                ),
                {"name": name},
            )
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


def get_status_codes(client: TestClient) -> list[int]:
    return [
        client.get("/health").status_code,
        client.post("/coach", json=build_request()).status_code,
    ]


def test_outage_gets_503_and_recovers(client: TestClient, settings: Settings) -> None:
    assert get_status_codes(client) == [200, 200]
    with refuse_connections(settings):
        assert get_status_codes(client) == [503, 503]
    assert get_status_codes(client) == [200, 200]


def test_server_starts_during_an_outage(settings: Settings) -> None:
    with refuse_connections(settings), open_client(settings) as client:
        assert get_status_codes(client) == [503, 503]
