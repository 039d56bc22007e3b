"""Reads multipart bodies. An `UploadFile` parameter would read the body before authentication."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from nyas.core.errors import InvalidInputError, TooLargeError
from nyas.core.middleware import MAX_FILE_BYTES

MAX_TEXT_FIELD_COUNT = 5
MAX_TEXT_FIELD_BYTES = 10_000


def describe_upload(*text_field_names: str) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that takes `file` and these optional text fields."""
    properties: dict[str, object] = {
        name: {"type": "string", "maxLength": MAX_TEXT_FIELD_BYTES} for name in text_field_names
    }
    properties["file"] = {"type": "string", "format": "binary"}
    schema = {"type": "object", "properties": properties, "required": ["file"]}
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


@asynccontextmanager
async def receive_upload(
    request: Request, session: AsyncSession
) -> AsyncIterator[tuple[UploadFile, FormData]]:
    """Yield the request's `file` part and its whole form.

    Commits `session`, which authenticated the request, so that a slow body holds no database
    connection. The caller begins a new transaction for its own queries.
    """
    await session.commit()
    try:
        async with request.form(
            max_files=1, max_fields=MAX_TEXT_FIELD_COUNT, max_part_size=MAX_TEXT_FIELD_BYTES
        ) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidInputError("file: no file part", fields={"file": "missing"})
            if (file.size or 0) > MAX_FILE_BYTES:
                raise TooLargeError(f"file has {file.size} bytes; the limit is {MAX_FILE_BYTES}")
            yield file, form
    except ClientDisconnect as error:
        raise InvalidInputError("file: the body is incomplete", fields={}) from error
