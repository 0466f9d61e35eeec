"""Migrate the database of DATABASE_URL and load the content. Idempotent."""

from app.config import Settings
from app.db import create_database_engine, migrate_database
from app.services.coach.knowledge import Knowledge
from app.services.coach.loader import load_knowledge
from app.services.content import read_content


def prepare_database(settings: Settings) -> None:
    knowledge = Knowledge(read_content(settings.content_directory))
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    load_knowledge(engine, knowledge)
    engine.dispose()


if __name__ == "__main__":
    prepare_database(Settings())
