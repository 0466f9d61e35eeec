from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine


async def get_engine(request: Request) -> Engine:
    return request.state.engine


EngineDep = Annotated[Engine, Depends(get_engine)]
