from fastapi import HTTPException, Request

from app.dependencies.resources import ResourcesDep


async def enforce_rate_limit(request: Request, resources: ResourcesDep) -> None:
    address = request.client.host if request.client else ""
    if retry_after_seconds := await resources.rate_limiter.count_request(address):
        raise HTTPException(
            429,
            f"Too many requests. Retry after {retry_after_seconds} s.",
            headers={"Retry-After": str(retry_after_seconds)},
        )
