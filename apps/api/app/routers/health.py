from fastapi import APIRouter
from sqlalchemy import text

from app.dependencies.resources import ResourcesDep
from app.schemas.errors import ErrorResponse
from app.schemas.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get(
    "/health", operation_id="getHealth", responses={503: {"model": ErrorResponse}}
)
def get_health(resources: ResourcesDep) -> HealthResponse:
    with resources.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
