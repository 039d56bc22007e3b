from datetime import timedelta

import pytest

from tests.support.api import get_field_errors
from tests.support.media import upload_image, upload_pdf
from tests.support.posts import create_draft, create_published_post, save_post


@pytest.fixture
async def file_key(editor):
    return await upload_image(editor)


@pytest.fixture(params=["coverKey", "body"])
def field(request):
    return request.param


def build_reference(field, file_key):
    return {field: file_key if field == "coverKey" else f"![Lamp](media:{file_key})"}


async def get_public_status(client, file_key):
    return (await client.get(f"/public/media/{file_key}")).status_code


async def test_picture_of_a_draft_is_shared_with_other_editors(editor, admin, field, file_key):
    await create_draft(editor, **build_reference(field, file_key))

    assert (await admin.get(f"/media/{file_key}")).status_code == 200


async def test_picture_of_a_draft_is_not_public(editor, anonymous, field, file_key):
    await create_draft(editor, **build_reference(field, file_key))

    assert await get_public_status(anonymous, file_key) == 404


async def test_picture_of_a_published_post_is_public(editor, anonymous, field, file_key):
    await create_published_post(editor, **build_reference(field, file_key))

    assert await get_public_status(anonymous, file_key) == 200


async def test_picture_of_future_news_is_public_from_its_date(editor, anonymous, clock, file_key):
    published_at = (clock.now() + timedelta(days=1)).isoformat()
    await create_published_post(
        editor, kind="news", category="announcement", coverKey=file_key, publishedAt=published_at
    )

    status_before = await get_public_status(anonymous, file_key)
    clock.advance(timedelta(days=1))

    assert (status_before, await get_public_status(anonymous, file_key)) == (404, 200)


@pytest.mark.parametrize(("method", "path_suffix"), [("POST", "/unpublish"), ("DELETE", "")])
async def test_withdrawn_post_has_no_public_picture(
    editor, anonymous, file_key, method, path_suffix
):
    post = await create_published_post(editor, coverKey=file_key)

    await editor.request(method, f"/posts/{post['id']}{path_suffix}")

    assert await get_public_status(anonymous, file_key) == 404


async def test_removed_picture_is_not_public(editor, anonymous, file_key):
    post = await create_published_post(editor, **build_reference("body", file_key))

    await save_post(editor, post, body="Only words")

    assert await get_public_status(anonymous, file_key) == 404


async def test_changing_the_title_keeps_the_pictures(editor, anonymous, field, file_key):
    post = await create_published_post(editor, **build_reference(field, file_key))

    await save_post(editor, post, title="Another title")

    assert await get_public_status(anonymous, file_key) == 200


async def test_unused_upload_of_another_user_is_refused(admin, field, file_key):
    response = await admin.post("/posts", json=build_reference(field, file_key))

    assert get_field_errors(response) == {field: "unknown_file"}


async def test_pdf_is_refused_as_a_picture(editor, field):
    response = await editor.post("/posts", json=build_reference(field, await upload_pdf(editor)))

    assert get_field_errors(response) == {field: "not_an_image"}
