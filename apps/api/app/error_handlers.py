import logging

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError

from app.schemas.errors import FieldError, ValidationErrorResponse

logger = logging.getLogger(__name__)


async def handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    """Omit the rejected input, which JSON cannot always encode (NaN, surrogates)."""
    field_errors = [FieldError.model_validate(entry) for entry in error.errors()]
    return JSONResponse(ValidationErrorResponse(detail=field_errors).model_dump(), 422)


async def handle_database_error(
    _request: Request, error: SQLAlchemyError
) -> JSONResponse:
    # Only the type is logged: a PostgreSQL message can quote the question.
    logger.error("Database request failed: %s", type(error).__name__)
    return JSONResponse({"detail": "The database is unavailable."}, 503)
