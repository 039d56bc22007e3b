from datetime import datetime, timedelta

import pytest

from tests.support.api import (
    get_error,
    get_field_errors,
    get_json,
    open_live_socket,
    receive_event,
)
from tests.support.posts import create_draft, create_published_post, publish_post, save_post


async def test_publishing_dates_the_post(editor, clock):
    post = await create_published_post(editor)

    assert post["status"] == "published"
    assert datetime.fromisoformat(post["publishedAt"]) == clock.now()


@pytest.mark.parametrize("field", ["title", "body"])
async def test_post_with_a_blank_field_cannot_be_published(editor, field):
    post = await create_draft(editor, **{field: " \n"})

    response = await editor.post(f"/posts/{post['id']}/publish")

    assert get_field_errors(response) == {field: "missing"}


async def test_published_post_cannot_lose_its_body(editor):
    post = await create_published_post(editor)

    assert get_field_errors(await save_post(editor, post, body="")) == {"body": "missing"}


async def test_publishing_a_version_that_was_replaced_is_refused(editor, admin):
    post = await create_draft(editor)
    await save_post(admin, post, body="Not ready")

    response = await editor.post(f"/posts/{post['id']}/publish", json={"version": post["version"]})

    assert get_error(response) == (409, "post_version_conflict")


async def test_retry_of_publishing_changes_nothing(editor):
    draft = await create_draft(editor)
    post = await publish_post(editor, draft)

    response = await editor.post(f"/posts/{post['id']}/publish", json={"version": draft["version"]})

    assert get_json(response) == post


async def test_republished_post_keeps_its_first_date(editor, clock):
    post = await create_published_post(editor)
    await editor.post(f"/posts/{post['id']}/unpublish")
    clock.advance(timedelta(days=2))

    assert (await publish_post(editor, post))["publishedAt"] == post["publishedAt"]


async def test_publishing_reaches_other_editors_live(editor, admin, live_url):
    post = await create_draft(editor)

    async with open_live_socket(live_url, editor) as socket:
        await publish_post(admin, post)

        assert await receive_event(socket) == {"type": "post.published", "id": post["id"]}
