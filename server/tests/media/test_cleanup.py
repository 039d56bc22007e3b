from datetime import timedelta

import pytest

from nyas.media.cleanup import delete_unused_uploads
from nyas.media.service import replace_document
from tests.support.gallery import add_photo, create_album
from tests.support.media import store_receipt, upload_image


@pytest.fixture
def run_cleanup_after(context, clock):
    async def run_cleanup(*, days):
        clock.advance(timedelta(days=days))
        await delete_unused_uploads(context)

    return run_cleanup


def count_files(context, file_key):
    return len(list(context.settings.media_directory.rglob(f"{file_key}*")))


@pytest.mark.parametrize(("days", "expected_file_count"), [(29, 2), (30, 0)])
async def test_unused_upload_and_thumbnail_last_30_days(
    editor, context, run_cleanup_after, days, expected_file_count
):
    file_key = await upload_image(editor)

    await run_cleanup_after(days=days)

    assert count_files(context, file_key) == expected_file_count


async def test_used_upload_is_kept(editor, context, run_cleanup_after):
    photo = await add_photo(editor, await create_album(editor))

    await run_cleanup_after(days=31)
    await run_cleanup_after(days=31)

    assert count_files(context, photo["fileKey"]) == 2


async def test_released_upload_lasts_30_days_from_its_release(editor, context, run_cleanup_after):
    album = await create_album(editor)
    photo = await add_photo(editor, album)
    await run_cleanup_after(days=20)
    await editor.delete(f"/albums/{album['id']}")
    await run_cleanup_after(days=0)

    await run_cleanup_after(days=29)
    file_count_on_day_29 = count_files(context, photo["fileKey"])
    await run_cleanup_after(days=1)

    assert (file_count_on_day_29, count_files(context, photo["fileKey"])) == (2, 0)


async def test_only_the_old_content_of_a_replaced_document_is_deleted(context, run_cleanup_after):
    file_key = await store_receipt(context)
    async with context.begin_transaction() as session:
        await replace_document(session, storage=context.storage, file_key=file_key, content=b"VOID")

    await run_cleanup_after(days=0)
    await run_cleanup_after(days=30)

    paths = [path for path in context.settings.media_directory.rglob("*") if path.is_file()]
    assert count_files(context, file_key) == 0
    assert b"VOID" in [path.read_bytes() for path in paths]
