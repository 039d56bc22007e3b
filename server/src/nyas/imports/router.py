import asyncio
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Context, Now, Transaction
from nyas.core.pagination import Page, PageQuery
from nyas.core.uploads import describe_upload, receive_upload
from nyas.imports import service
from nyas.imports.parsing import parse_ledger
from nyas.imports.schemas import ImportOptions, ImportRead, ImportResult, ImportVoid

MAX_FILE_NAME_LENGTH = 200

router = APIRouter(tags=["imports"])


@router.post(
    "/donations/import",
    openapi_extra=describe_upload("columnMapping", "sheetName", "defaultMethod"),
)
async def import_ledger(
    request: Request,
    actor: DonationsActor,
    auth_session: Transaction,
    context: Context,
    now: Now,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """`columnMapping` is a JSON object from `LedgerField` to column index, counted from 0."""
    async with receive_upload(request, auth_session) as (file, form):
        options = _parse_options(form)
        content = await file.read()
    # React Native percent-encodes the name of a file part.
    file_name = unquote(file.filename or "").replace("\0", "")[:MAX_FILE_NAME_LENGTH]
    ledger = await asyncio.to_thread(parse_ledger, content, options, now)
    async with context.begin_transaction() as session:
        if dry_run:
            return await service.preview_import(session, ledger)
        return await service.import_ledger(
            session, ledger=ledger, file_name=file_name, actor=actor, now=now
        )


@router.get("/imports")
async def list_imports(
    query: Annotated[PageQuery, Query()], _: DonationsActor, session: Transaction
) -> Page[ImportRead]:
    return await service.list_imports(session, query)


@router.post("/imports/{id}/void")
async def void_import(
    id: UUID,
    body: ImportVoid,
    actor: DonationsActor,
    session: Transaction,
    context: Context,
    now: Now,
) -> ImportRead:
    await service.void_import(
        session, import_id=id, reason=body.reason, storage=context.storage, actor=actor, now=now
    )
    return await service.get_import(session, id)


def _parse_options(form: FormData) -> ImportOptions:
    try:
        return ImportOptions.model_validate({name: form[name] for name in form if name != "file"})
    except ValidationError as error:
        details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error
