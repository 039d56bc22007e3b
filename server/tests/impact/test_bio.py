import asyncio

from tests.support.api import get_field_errors, get_json
from tests.support.media import upload_image, upload_pdf


def save_bio(client, **body):
    return client.patch("/impact/bio", json=body)


async def test_biography_starts_empty(anonymous):
    bio = get_json(await anonymous.get("/public/impact/bio"))

    assert bio == {"body": "", "photoKey": None, "updatedAt": None}


async def test_saved_biography_is_public(editor, anonymous):
    await save_bio(editor, body="## आरंभिक जीवन")

    assert get_json(await anonymous.get("/public/impact/bio"))["body"] == "## आरंभिक जीवन"


async def test_photo_and_pictures_in_the_text_are_public(editor, anonymous):
    photo_key, picture_key = await upload_image(editor), await upload_image(editor)
    await save_bio(editor, photoKey=photo_key)

    await save_bio(editor, body=f"![Ashram](media:{picture_key})")

    responses = [await anonymous.get(f"/public/media/{key}") for key in (photo_key, picture_key)]
    assert [response.status_code for response in responses] == [200, 200]


async def test_removed_photo_is_no_longer_public(editor, anonymous):
    photo_key = await upload_image(editor)
    await save_bio(editor, photoKey=photo_key)

    await save_bio(editor, photoKey=None)

    assert (await anonymous.get(f"/public/media/{photo_key}")).status_code == 404


async def test_pdf_is_refused_as_the_photo(editor):
    response = await save_bio(editor, photoKey=await upload_pdf(editor))

    assert get_field_errors(response) == {"photoKey": "not_an_image"}


async def test_one_of_two_simultaneous_edits_is_refused(editor):
    responses = await asyncio.gather(
        save_bio(editor, body="First", version=0), save_bio(editor, body="Second", version=0)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retry_of_the_same_save_succeeds(editor):
    await save_bio(editor, body="Text", version=0)

    assert get_json(await save_bio(editor, body="Text", version=0))["version"] == 1
