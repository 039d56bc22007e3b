from datetime import timedelta

import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.posts import (
    build_comment,
    create_draft,
    create_published_post,
    list_values,
    moderate_comments,
    reply_to_comment,
    submit_comment,
)

FUTURE_NEWS = {"kind": "news", "category": "announcement", "publishedAt": "2027-01-12T00:00:00Z"}


@pytest.fixture
async def post(editor):
    return await create_published_post(editor)


@pytest.fixture(params=["draft", "future_news", "unpublished"])
async def private_post(request, editor):
    if request.param == "draft":
        return await create_draft(editor)
    if request.param == "future_news":
        return await create_published_post(editor, **FUTURE_NEWS)
    post = await create_published_post(editor)
    return get_json(await editor.post(f"/posts/{post['id']}/unpublish"))


async def list_public_texts(client, post):
    return await list_values(client, f"/public/posts/{post['id']}/comments", "text")


async def test_public_post_has_no_staff_fields(anonymous, post):
    public_post = get_json(await anonymous.get(f"/public/posts/{post['id']}"))

    assert set(public_post) == {
        *("id", "kind", "category", "title", "excerpt", "body", "coverKey", "tags", "publishedAt")
    }


async def test_private_post_is_not_listed(anonymous, private_post):
    assert await list_values(anonymous, "/public/posts", "id") == []


@pytest.mark.parametrize("path_suffix", ["", "/comments"])
async def test_private_post_is_not_found(anonymous, private_post, path_suffix):
    response = await anonymous.get(f"/public/posts/{private_post['id']}{path_suffix}")

    assert get_error(response) == (404, "not_found")


async def test_private_post_takes_no_comment(anonymous, private_post):
    response = await anonymous.post("/public/comments", json=build_comment(private_post))

    assert get_error(response) == (404, "not_found")


async def test_future_news_appears_on_its_date(anonymous, editor, clock):
    news = await create_published_post(editor, **FUTURE_NEWS)

    clock.advance(timedelta(days=2))

    assert await list_values(anonymous, "/public/posts", "id") == [news["id"]]


async def test_public_list_pages_from_the_newest_post(anonymous, editor, clock, post):
    clock.advance(timedelta(hours=1))
    await create_published_post(editor, title="Newer")

    cursor = get_json(await anonymous.get("/public/posts?limit=1"))["nextCursor"]

    assert await list_values(anonymous, "/public/posts", "id", cursor=cursor) == [post["id"]]


async def test_only_approved_comments_are_public(anonymous, moderator, post):
    for status in ("pending", "approved", "hidden"):
        comment = await submit_comment(anonymous, post, text=status)
        await moderate_comments(moderator, status, comment)

    assert await list_public_texts(anonymous, post) == ["approved"]


async def test_hiding_a_comment_hides_its_replies(anonymous, moderator, post):
    comment = await submit_comment(anonymous, post)
    await reply_to_comment(moderator, comment)

    await moderate_comments(moderator, "hidden", comment)

    assert await list_public_texts(anonymous, post) == []


async def test_devotee_can_answer_an_official_reply(anonymous, moderator, post):
    comment = await submit_comment(anonymous, post)
    reply = get_json(await reply_to_comment(moderator, comment))

    await submit_comment(anonymous, post, parentId=reply["id"])

    parent_ids = await list_values(moderator, "/comments", "parentId", status="pending")
    assert parent_ids == [comment["id"]]


async def test_devotee_cannot_answer_a_pending_comment(anonymous, post):
    body = build_comment(post, parentId=(await submit_comment(anonymous, post))["id"])

    assert get_error(await anonymous.post("/public/comments", json=body)) == (404, "not_found")


async def test_reply_must_belong_to_the_post_of_its_parent(anonymous, moderator, editor, post):
    comment = await submit_comment(anonymous, post)
    await moderate_comments(moderator, "approved", comment)
    body = build_comment(await create_published_post(editor), parentId=comment["id"])

    assert get_error(await anonymous.post("/public/comments", json=body)) == (404, "not_found")


@pytest.mark.parametrize(("field", "value"), [("status", "approved"), ("isOfficial", True)])
async def test_submission_cannot_set_a_staff_field(anonymous, post, field, value):
    response = await anonymous.post("/public/comments", json=build_comment(post, **{field: value}))

    assert get_field_errors(response) == {field: "extra_forbidden"}


async def test_eleventh_comment_in_a_minute_is_refused(anonymous, post):
    for _ in range(10):
        await submit_comment(anonymous, post)

    response = await anonymous.post("/public/comments", json=build_comment(post))

    assert get_error(response) == (429, "rate_limited")
