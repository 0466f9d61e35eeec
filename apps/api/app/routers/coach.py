from fastapi import APIRouter, HTTPException

from app.schemas.coach import CoachRequest, CoachResponse
from app.schemas.errors import ErrorResponse, ValidationErrorResponse

router = APIRouter(tags=["coach"])


@router.post(
    "/coach",
    operation_id="askCoach",
    responses={
        413: {"description": "The body exceeds 64 KB"},
        422: {"model": ValidationErrorResponse},
        429: {"model": ErrorResponse},
        503: {"model": ErrorResponse},
    },
)
async def ask_coach(body: CoachRequest) -> CoachResponse:
    raise HTTPException(503, "The coach content is not loaded.")
