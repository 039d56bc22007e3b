import asyncio

import pytest

from tests.support.api import get_field_errors, get_json
from tests.support.gallery import list_values

VIDEO_ID = "-bcDEF_1234"


async def post_video(client, **fields):
    body = {"link": VIDEO_ID, "title": "Hanuman Chalisa", "category": "bhajan"} | fields
    return await client.post("/videos", json=body)


@pytest.mark.parametrize(
    "link",
    [
        f" {VIDEO_ID}\n",
        f"youtu.be/{VIDEO_ID}?si=x",
        f"Https://YouTu.be/{VIDEO_ID}/",
        f"https://www.youtube.com/watch?v={VIDEO_ID}&t=42s",
        f"https://m.youtube.com/watch?app=desktop&v={VIDEO_ID}#t=1",
        f"https://music.youtube.com/watch?v={VIDEO_ID}&list=PL123",
        f"http://youtube.com/shorts/{VIDEO_ID}?feature=share",
        f"www.youtube.com/live/{VIDEO_ID}",
        f"https://www.youtube-nocookie.com/embed/{VIDEO_ID}",
    ],
)
async def test_link_resolves_to_the_video_id(editor, link):
    assert get_json(await post_video(editor, link=link))["videoId"] == VIDEO_ID


@pytest.mark.parametrize(
    ("link", "expected_reason"),
    [
        ("https://www.youtube.com/playlist?list=PL1234567890", "playlist_link"),
        ("https://www.youtube.com/embed/videoseries?list=PL123", "playlist_link"),
        ("https://www.youtube.com/embed/live_stream?channel=UC1", "invalid_video_link"),
        ("https://www.youtube.com/ashramvideo", "invalid_video_link"),
        (f"https://youtube.com.example.org/watch?v={VIDEO_ID}", "invalid_video_link"),
        (f"youtu.be/{VIDEO_ID}5", "invalid_video_link"),
        (VIDEO_ID[:-1], "invalid_video_link"),
        ("https://[", "invalid_video_link"),
    ],
)
async def test_other_link_is_refused_with_the_reason(editor, link, expected_reason):
    assert get_field_errors(await post_video(editor, link=link)) == {"link": expected_reason}


async def test_link_check_names_the_video_that_is_already_listed(editor):
    video = get_json(await post_video(editor))

    result = get_json(await editor.get("/videos/link", params={"link": f"youtu.be/{VIDEO_ID}"}))

    assert result == {"videoId": VIDEO_ID, "existingVideo": video}


async def test_link_can_be_changed(editor):
    video = get_json(await post_video(editor))

    response = await editor.patch(f"/videos/{video['id']}", json={"link": "youtu.be/abcdefghijk"})

    assert get_json(response)["videoId"] == "abcdefghijk"


async def test_public_list_filters_by_category(editor, anonymous):
    await post_video(editor)
    await post_video(editor, title="Sunday satsang", category="satsang")

    titles = await list_values(anonymous, "/public/videos", "title", category="satsang")

    assert titles == ["Sunday satsang"]


async def test_video_added_during_a_move_stays_first(editor):
    older = get_json(await post_video(editor, title="Older"))
    newer = get_json(await post_video(editor, title="Newer"))

    await asyncio.gather(
        editor.post(f"/videos/{newer['id']}/move", json={"afterId": older["id"]}),
        post_video(editor, title="Added"),
    )

    assert await list_values(editor, "/videos", "title") == ["Added", "Older", "Newer"]


async def test_deleted_video_leaves_the_list(editor):
    video = get_json(await post_video(editor))

    await editor.delete(f"/videos/{video['id']}")

    assert await list_values(editor, "/videos", "id") == []
