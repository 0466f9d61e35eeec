from collections.abc import AsyncGenerator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx2
from sqlalchemy import Engine

from app.config import Settings
from app.db import create_database_engine
from app.services.coach.knowledge import Knowledge
from app.services.coach.model_client import ModelClient
from app.services.content import read_content
from app.services.rate_limiter import RateLimiter


@dataclass
class Resources:
    """What one worker process shares between requests."""

    engine: Engine
    knowledge: Knowledge
    rate_limiter: RateLimiter
    model_client: ModelClient | None


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncGenerator[Resources]:
    knowledge = Knowledge(read_content(settings.content_directory))
    engine = create_database_engine(settings.database_url)
    # ModelClient sets one deadline for a whole request. Proxy variables are
    # ignored, so that questions go only to COACH_MODEL_URL.
    async with httpx2.AsyncClient(timeout=None, trust_env=False) as http_client:
        yield Resources(
            engine=engine,
            knowledge=knowledge,
            rate_limiter=RateLimiter(settings.rate_limit_per_minute),
            model_client=ModelClient(http_client, settings, knowledge)
            if settings.coach_model_url
            else None,
        )
    engine.dispose()
