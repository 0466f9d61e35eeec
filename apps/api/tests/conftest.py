from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.commands.prepare_database import prepare_database
from app.config import Settings
from app.db import create_database_engine
from app.main import create_app
from app.services.coach.knowledge import Knowledge
from app.services.content import read_content
from dev.databases import create_temporary_database


@pytest.fixture(scope="session")
def settings() -> Iterator[Settings]:
    with create_temporary_database(Settings().database_url) as database_url:
        settings = Settings(
            database_url=database_url,
            rate_limit_per_minute=1_000_000,
            coach_model_url=None,
        )
        prepare_database(settings)
        yield settings


@pytest.fixture(scope="session")
def engine(settings: Settings) -> Iterator[Engine]:
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def knowledge(settings: Settings) -> Knowledge:
    return Knowledge(read_content(settings.content_directory))


@pytest.fixture(scope="session")
def client(settings: Settings) -> Iterator[TestClient]:
    with TestClient(create_app(settings)) as client:
        yield client
