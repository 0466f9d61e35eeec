from fastapi import APIRouter, Depends
from fastapi.concurrency import run_in_threadpool

from app.dependencies.rate_limit import enforce_rate_limit
from app.dependencies.resources import ResourcesDep
from app.schemas.coach import CoachRequest, CoachResponse
from app.schemas.errors import ErrorResponse, ValidationErrorResponse
from app.services.coach.reply import get_ranked_reply

router = APIRouter(tags=["coach"])


@router.post(
    "/coach",
    operation_id="askCoach",
    dependencies=[Depends(enforce_rate_limit)],
    responses={
        413: {"description": "The body exceeds 64 KB"},
        422: {"model": ValidationErrorResponse},
        429: {"model": ErrorResponse},
        503: {"model": ErrorResponse},
    },
)
async def ask_coach(body: CoachRequest, resources: ResourcesDep) -> CoachResponse:
    ranked = await run_in_threadpool(
        get_ranked_reply, resources.engine, body, resources.knowledge
    )
    if resources.model_client and ranked.sources:
        text = await resources.model_client.write_reply(body, ranked)
        return CoachResponse(text=text)
    return CoachResponse(text=ranked.text)
