from pathlib import Path

from pydantic import HttpUrl, PositiveInt, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

API_DIRECTORY = Path(__file__).resolve().parents[1]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=API_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://localhost:5432/ductus"
    content_directory: Path = API_DIRECTORY / "../../packages/content/data"
    rate_limit_per_minute: PositiveInt = 60
    coach_model_url: HttpUrl | None = None
    coach_model_name: str = ""
    # Leaves time for the ranked answer to arrive within the app's 20 s timeout.
    coach_model_timeout_seconds: float = 15

    @field_validator("database_url")
    @classmethod
    def normalize_scheme(cls, database_url: str) -> str:
        """Accept `postgres://`, which libpq allows and SQLAlchemy rejects."""
        if database_url.startswith("postgres://"):
            return database_url.replace("postgres", "postgresql", 1)
        return database_url
