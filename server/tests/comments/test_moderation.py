import asyncio
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_json, open_live_socket, receive_event
from tests.support.posts import (
    build_comment,
    create_draft,
    create_published_post,
    list_values,
    moderate_comments,
    reply_to_comment,
    submit_comment,
)


@pytest.fixture
async def post(editor):
    return await create_published_post(editor)


@pytest.fixture
async def comment(anonymous, post):
    return await submit_comment(anonymous, post)


async def test_queue_shows_the_title_of_the_post(moderator, post, comment):
    titles = await list_values(moderator, "/comments", "postTitle", status="pending")

    assert titles == [post["title"]]


async def test_dashboard_counts_only_pending_comments(moderator, anonymous, post, comment):
    await moderate_comments(moderator, "approved", await submit_comment(anonymous, post))

    assert get_json(await moderator.get("/dashboard"))["pendingComments"] == 1


@pytest.mark.parametrize(("action", "status"), [("approve", "approved"), ("hide", "hidden")])
async def test_action_sets_the_status(moderator, comment, action, status):
    response = await moderator.post(f"/comments/{comment['id']}/{action}")

    assert get_json(response)["status"] == status


async def test_several_comments_are_hidden_at_once(moderator, anonymous, post, comment):
    spam = [await submit_comment(anonymous, post) for _ in range(3)]

    await moderate_comments(moderator, "hidden", *spam)

    assert await list_values(moderator, "/comments", "id", status="pending") == [comment["id"]]


async def test_selection_with_an_unknown_id_changes_nothing(moderator, comment):
    body = {"ids": [comment["id"], str(uuid4())], "status": "hidden"}

    response = await moderator.post("/comments/moderate", json=body)

    assert get_error(response) == (404, "not_found")
    assert await list_values(moderator, "/comments", "status") == ["pending"]


async def test_simultaneous_selections_end_in_one_status(moderator, admin, anonymous, post):
    comments = [await submit_comment(anonymous, post) for _ in range(8)]

    await asyncio.gather(
        moderate_comments(moderator, "hidden", *comments),
        moderate_comments(admin, "approved", *reversed(comments)),
    )

    assert len(set(await list_values(moderator, "/comments", "status"))) == 1


async def test_reply_is_official(moderator, comment):
    reply = get_json(await reply_to_comment(moderator, comment))

    assert (reply["isOfficial"], reply["parentId"]) == (True, comment["id"])


async def test_reply_approves_a_pending_comment(moderator, comment):
    await reply_to_comment(moderator, comment)

    assert await list_values(moderator, "/comments", "status") == ["approved", "approved"]


async def test_reply_to_a_hidden_comment_is_refused(moderator, comment):
    await moderate_comments(moderator, "hidden", comment)

    assert get_error(await reply_to_comment(moderator, comment)) == (409, "comment_hidden")


async def test_simultaneous_reply_does_not_undo_hiding(moderator, admin, comment):
    await asyncio.gather(
        reply_to_comment(moderator, comment), moderate_comments(admin, "hidden", comment)
    )

    assert await list_values(moderator, "/comments", "id", status="hidden") == [comment["id"]]


async def test_reply_to_a_reply_joins_the_top_level_comment(moderator, comment):
    first_reply = get_json(await reply_to_comment(moderator, comment))

    second_reply = get_json(await reply_to_comment(moderator, first_reply))

    assert second_reply["parentId"] == comment["id"]


async def test_thread_lists_each_reply_under_its_comment(moderator, anonymous, post):
    first_comment = await submit_comment(anonymous, post, text="First")
    await submit_comment(anonymous, post, text="Second")
    await reply_to_comment(moderator, first_comment, "Reply")

    texts = await list_values(moderator, "/comments", "text", postId=post["id"])

    assert texts == ["First", "Reply", "Second"]


async def test_thread_counts_its_comments(moderator, anonymous, post, comment):
    await reply_to_comment(moderator, await submit_comment(anonymous, post))

    thread = get_json(await moderator.get(f"/comments/threads/{post['id']}"))

    assert (thread["commentCount"], thread["pendingCount"]) == (3, 1)


async def test_threads_omit_drafts(moderator, editor, post):
    await create_draft(editor, title="Not ready")

    assert await list_values(moderator, "/comments/threads", "title") == [post["title"]]


async def test_unpublished_post_keeps_its_thread(moderator, editor, post, comment):
    await editor.post(f"/posts/{post['id']}/unpublish")

    assert await list_values(moderator, "/comments/threads", "isPublic") == [False]


async def test_comment_entered_by_staff_is_pending(moderator, post):
    comment = get_json(await moderator.post("/comments", json=build_comment(post)))

    assert (comment["status"], comment["isOfficial"]) == ("pending", False)


async def test_deleting_a_post_deletes_its_comments(moderator, editor, post, comment):
    await reply_to_comment(moderator, comment)

    await editor.delete(f"/posts/{post['id']}")

    assert await list_values(moderator, "/comments", "id") == []


async def test_new_comment_reaches_the_moderator_live(moderator, anonymous, post, live_url):
    async with open_live_socket(live_url, moderator) as socket:
        comment = await submit_comment(anonymous, post)

        assert await receive_event(socket) == {"type": "comment.created", "id": comment["id"]}
