from datetime import timedelta

import pytest

from nyas.posts.excerpts import MAX_EXCERPT_LENGTH, build_excerpt
from tests.support.api import get_json, record_statements
from tests.support.posts import create_draft, create_published_post, list_values, save_post


async def test_list_reads_no_bodies(editor, context):
    await create_draft(editor)

    with record_statements(context) as statements:
        page = get_json(await editor.get("/posts"))

    assert "body" not in page["items"][0]
    assert not any("posts.body" in statement for statement in statements)


async def test_most_recently_changed_post_is_first(editor, clock):
    first_post = await create_draft(editor, title="First")
    clock.advance(timedelta(minutes=1))
    await create_draft(editor, title="Second")
    clock.advance(timedelta(minutes=1))
    await save_post(editor, first_post, body="Changed")

    assert await list_values(editor, "/posts", "title") == ["First", "Second"]


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"kind": "teaching"}, {"Breath"}),
        ({"status": "draft"}, {"Breath", "Holi"}),
        ({"isNews": False}, {"Breath", "Gita"}),
        ({"isNews": True}, {"Holi"}),
        ({"category": "press_release"}, set()),
        ({"search": "BREA"}, {"Breath"}),
        ({"search": "arjuna"}, {"Gita"}),
        ({"search": "ध्यान"}, {"Breath"}),
        ({"search": "%"}, set()),
    ],
)
async def test_list_is_filtered(editor, params, expected_titles):
    await create_draft(editor, title="Breath", kind="teaching", tags=["ध्यान"])
    await create_published_post(editor, title="Gita", kind="discourse", body="Arjuna asks.")
    await create_draft(editor, title="Holi", kind="news", category="announcement")

    assert set(await list_values(editor, "/posts", "title", **params)) == expected_titles


def test_excerpt_has_no_markup():
    markdown = "## Seva\n\n![Lamp](media:1)\n\nGive **freely**,\n[always](https://example.org)."

    assert build_excerpt(markdown) == "Seva Give freely, always."


def test_long_excerpt_ends_between_words():
    excerpt = build_excerpt("shanti " * 500)

    assert excerpt.endswith(" shanti…")
    assert len(excerpt) <= MAX_EXCERPT_LENGTH
