from datetime import timedelta
from uuid import uuid4

import pytest

from nyas.core.permissions import Permission
from nyas.media import service
from tests.support.api import get_error, get_field_errors
from tests.support.gallery import add_photo, create_album
from tests.support.media import PDF_CONTENT, store_receipt, upload_image, upload_pdf


async def reference_file(context, file_key, public_from):
    async with context.begin_transaction() as session:
        await service.set_references(
            session,
            owner_id=uuid4(),
            file_keys=[file_key],
            permission=Permission.PUBLISHING,
            public_from=public_from,
        )


async def test_unused_upload_is_readable_only_by_its_uploader(editor, admin, anonymous):
    file_key = await upload_image(editor)

    assert (await editor.get(f"/media/{file_key}")).status_code == 200
    assert (await admin.get(f"/media/{file_key}")).status_code == 403
    assert (await anonymous.get(f"/public/media/{file_key}")).status_code == 404


async def test_used_upload_follows_the_permission_of_its_record(editor, admin, moderator):
    photo = await add_photo(editor, await create_album(editor))

    assert (await admin.get(f"/media/{photo['fileKey']}")).status_code == 200
    assert (await moderator.get(f"/media/{photo['fileKey']}")).status_code == 403


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_file_of_an_unpublished_record_is_not_public(editor, anonymous, context, size):
    file_key = await upload_image(editor)
    await reference_file(context, file_key, public_from=None)

    response = await anonymous.get(f"/public/media/{file_key}", params={"size": size})

    assert get_error(response) == (404, "not_found")


async def test_file_becomes_public_on_its_records_date(editor, anonymous, context, clock):
    file_key = await upload_image(editor)
    await reference_file(context, file_key, public_from=clock.now() + timedelta(days=1))

    early_response = await anonymous.get(f"/public/media/{file_key}")
    clock.advance(timedelta(days=1))
    response = await anonymous.get(f"/public/media/{file_key}")

    assert (early_response.status_code, response.status_code) == (404, 200)


async def test_upload_is_cached_privately(editor):
    response = await editor.get(f"/media/{await upload_image(editor)}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_generated_document_is_never_cached(admin, context):
    response = await admin.get(f"/media/{await store_receipt(context)}")

    assert (response.content, response.headers["Cache-Control"]) == (PDF_CONTENT, "no-store")


async def test_generated_document_cannot_be_attached(admin, context):
    body = {"outlet": "Herald", "date": "2026-11-09", "fileKey": await store_receipt(context)}

    response = await admin.post("/archive", json=body)

    assert get_field_errors(response) == {"fileKey": "unknown_file"}


async def test_pdf_has_no_thumbnail(editor):
    response = await editor.get(f"/media/{await upload_pdf(editor)}?size=thumbnail")

    assert get_error(response) == (404, "not_found")


async def test_file_missing_from_storage_is_reported_as_unavailable(editor, context):
    file_key = await upload_image(editor)
    await context.storage.delete_file(file_key)

    response = await editor.get(f"/media/{file_key}")

    assert get_error(response) == (503, "storage_unavailable")
