import asyncio

import pytest

from tests.support.api import get_error
from tests.support.gallery import add_photo, create_album, list_values
from tests.support.media import upload_image


class LetteredAlbum:
    """An album whose photos are addressed by letter."""

    def __init__(self, client, album, file_key):
        self.client, self.album, self.file_key = client, album, file_key
        self.path = f"/albums/{album['id']}/photos"
        self.ids = {}

    async def add_photo(self, letter):
        self.ids[letter] = (await add_photo(self.client, self.album, self.file_key))["id"]

    async def delete_photo(self, letter):
        await self.client.delete(f"{self.path}/{self.ids[letter]}")

    async def move_photo(self, letter, after):
        body = {"afterId": self.ids.get(after)}
        return await self.client.post(f"{self.path}/{self.ids[letter]}/move", json=body)

    async def get_sequence(self):
        letters = {photo_id: letter for letter, photo_id in self.ids.items()}
        return "".join(map(letters.get, await list_values(self.client, self.path, "id")))


async def create_lettered_album(client):
    album = LetteredAlbum(client, await create_album(client), await upload_image(client))
    for letter in "abcd":
        await album.add_photo(letter)
    return album


@pytest.fixture
async def album(editor):
    return await create_lettered_album(editor)


@pytest.mark.parametrize(
    ("letter", "after", "expected"),
    [
        ("c", None, "cabd"),
        ("a", None, "abcd"),
        ("a", "d", "bcda"),
        ("a", "b", "bacd"),
        ("d", "a", "adbc"),
        ("b", "a", "abcd"),
        ("b", "b", "abcd"),
    ],
)
async def test_moved_photo_follows_the_named_one(album, letter, after, expected):
    await album.move_photo(letter, after)

    assert await album.get_sequence() == expected


async def test_move_crosses_the_gap_of_a_deleted_photo(album):
    await album.delete_photo("b")

    await album.move_photo("d", "a")

    assert await album.get_sequence() == "adc"


async def test_photo_added_during_a_move_stays_last(album):
    await asyncio.gather(album.move_photo("a", "d"), album.add_photo("e"))

    assert await album.get_sequence() == "bcdae"


async def test_simultaneous_moves_both_apply(album):
    await asyncio.gather(album.move_photo("a", "c"), album.move_photo("d", None))

    assert await album.get_sequence() == "dbca"


async def test_move_after_a_deleted_photo_is_refused_and_changes_nothing(album):
    await album.delete_photo("c")

    response = await album.move_photo("a", "c")

    assert get_error(response) == (409, "concurrent_change")
    assert await album.get_sequence() == "abd"


async def test_move_leaves_other_albums_unchanged(editor, album):
    other_album = await create_lettered_album(editor)

    await album.move_photo("a", "d")

    assert await list_values(editor, other_album.path, "order") == [0, 1, 2, 3]
