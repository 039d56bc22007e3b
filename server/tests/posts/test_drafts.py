import asyncio
from uuid import uuid4

import pytest

from nyas.media.markdown import MAX_MARKDOWN_LENGTH
from tests.support.api import get_error, get_field_errors, get_json
from tests.support.posts import create_draft, publish_post, save_post


async def test_draft_needs_no_title_or_body(editor):
    post = get_json(await editor.post("/posts", json={}))

    assert (post["status"], post["version"], post["title"]) == ("draft", 1, "")


async def test_save_increases_the_version(editor):
    post = await create_draft(editor)

    saved_post = get_json(await save_post(editor, post, body="Second text"))

    assert (saved_post["version"], saved_post["body"]) == (2, "Second text")


async def test_save_over_a_newer_version_is_refused(editor, admin):
    post = await create_draft(editor)
    await save_post(admin, post, body="Their text")

    response = await save_post(editor, post, body="My text")

    assert get_error(response) == (409, "post_version_conflict")
    assert get_json(await editor.get(f"/posts/{post['id']}"))["body"] == "Their text"


async def test_retry_of_a_save_succeeds_without_a_new_version(editor):
    post = await create_draft(editor)
    changes = {"title": " Two  spaces ", "tags": ["Seva"], "publishedAt": "2027-02-01T06:00:00Z"}
    await save_post(editor, post, **changes)

    assert get_json(await save_post(editor, post, **changes))["version"] == 2


async def test_one_of_two_simultaneous_saves_is_refused(editor, admin):
    post = await create_draft(editor)

    responses = await asyncio.gather(
        save_post(editor, post, body="First"), save_post(admin, post, body="Second")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_draft_save_does_not_change_a_post_published_meanwhile(editor, admin):
    post = await create_draft(editor)
    await publish_post(admin, post)

    response = await save_post(editor, post, body="Unfinished")

    assert get_error(response) == (409, "post_version_conflict")


async def test_save_of_a_deleted_draft_is_not_found(editor):
    post = await create_draft(editor)
    await editor.delete(f"/posts/{post['id']}")

    assert get_error(await save_post(editor, post, body="Later")) == (404, "not_found")


async def test_replayed_create_returns_the_same_post(editor):
    body = {"id": str(uuid4()), "title": "Once"}

    responses = [await editor.post("/posts", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]


async def test_save_records_who_changed_the_post(editor, admin):
    post = get_json(await save_post(admin, await create_draft(editor), title="Changed"))

    assert (post["authorName"], post["updatedByName"]) == ("Gopal Verma", "Meera Joshi")


async def test_tags_that_differ_in_case_are_stored_once(editor):
    post = await create_draft(editor, tags=["Seva", "ध्यान", " seva "])

    assert post["tags"] == ["Seva", "ध्यान"]


async def test_longest_body_in_devanagari_is_accepted(editor):
    body = "ॐ" * MAX_MARKDOWN_LENGTH

    assert (await create_draft(editor, body=body))["body"] == body


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"body": "a" * (MAX_MARKDOWN_LENGTH + 1)}, {"body": "string_too_long"}),
        ({"tags": [str(index) for index in range(11)]}, {"tags": "too_long"}),
        ({"kind": "news"}, {"category": "missing"}),
        ({"kind": "teaching", "category": "announcement"}, {"category": "extra_forbidden"}),
        ({"status": "published"}, {"status": "extra_forbidden"}),
    ],
)
async def test_invalid_draft_is_refused_at_its_field(editor, fields, expected_errors):
    assert get_field_errors(await editor.post("/posts", json=fields)) == expected_errors
