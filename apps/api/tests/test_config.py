from app.config import Settings


def test_postgres_scheme_is_accepted() -> None:
    settings = Settings(database_url="postgres://localhost/postgres")

    assert settings.database_url == "postgresql://localhost/postgres"
