"""Turns every exception into the API's one error shape."""

import errno
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field, JsonValue
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from nyas.core import errors

MAX_REPORTED_FIELDS = 20
# SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient resources,
# operator intervention and system error.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "40", "53", "57", "58")
# SQLSTATE codes: foreign key violation and unique violation.
CONFLICT_SQLSTATES = ("23503", "23505")
INVALID_DATA_SQLSTATE_CLASS = "22"


def _add_error_codes(schema: JsonDict) -> None:
    codes = sorted(error_type.code for error_type in errors.DomainError.__subclasses__())
    schema["enum"] = [*codes]


class ErrorResponse(BaseModel):
    code: str = Field(json_schema_extra=_add_error_codes)
    message: str
    params: dict[str, object]


def build_error_response(
    error: errors.DomainError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    params = {to_camel(name): value for name, value in error.params.items()}
    if isinstance(error, errors.RateLimitedError):
        headers = {"Retry-After": str(params["retryAfterSeconds"])}
    content = {"code": error.code, "message": error.message, "params": params}
    return JSONResponse(content, error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DomainError)
    async def handle_domain_error(_: Request, error: errors.DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields: dict[str, JsonValue] = {}
        messages = []
        for detail in error.errors()[:MAX_REPORTED_FIELDS]:
            source, *path = detail["loc"]
            field = ".".join(map(str, path)) or source
            fields[field] = detail["type"]
            messages.append(f"{field}: {detail['msg']}")
        return build_error_response(errors.InvalidInputError("; ".join(messages), fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        error_type = {
            404: errors.NotFoundError,
            405: errors.MethodNotAllowedError,
            413: errors.TooLargeError,
        }.get(error.status_code, errors.InvalidInputError)
        return build_error_response(error_type(error.detail), error.headers)

    @app.exception_handler(OSError)
    async def handle_os_error(_: Request, error: OSError) -> JSONResponse:
        # An upload is spooled to the temporary directory, which can fill up too.
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            return build_error_response(errors.StorageUnavailableError(f"{error.strerror}"))
        raise error

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_: Request, error: PoolTimeoutError) -> JSONResponse:
        return build_error_response(errors.DatabaseUnavailableError("No connection is free"))

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES):
            message = f"The database did not complete the transaction (SQLSTATE {sqlstate})"
            return build_error_response(errors.DatabaseUnavailableError(message))
        if sqlstate in CONFLICT_SQLSTATES:
            message = f"The change conflicts with another record (SQLSTATE {sqlstate})"
            return build_error_response(errors.ConcurrentChangeError(message))
        if sqlstate.startswith(INVALID_DATA_SQLSTATE_CLASS):
            message = f"A value is outside what the database stores (SQLSTATE {sqlstate})"
            return build_error_response(errors.InvalidInputError(message, fields={}))
        raise error
