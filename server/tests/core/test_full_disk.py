import errno
import os
from tempfile import SpooledTemporaryFile
from unittest.mock import patch

import pytest

from tests.support.api import get_error, get_json
from tests.support.donations import create_donation
from tests.support.media import encode_image, post_file
from tests.support.receipts import (
    create_donation_with_receipt,
    get_next_seq,
    request_receipt,
    set_trust_details,
)

NO_SPACE_ERROR = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def fill_media_disk():
    return patch("os.fsync", side_effect=NO_SPACE_ERROR)


@pytest.fixture(autouse=True)
async def trust_details(admin):
    await set_trust_details(admin)


async def test_receipt_is_refused_with_the_reason(admin):
    with fill_media_disk():
        response = await request_receipt(admin, await create_donation(admin))

    assert get_error(response) == (503, "storage_unavailable")
    assert "No space left on device" in response.json()["message"]


async def test_refused_receipt_uses_no_number(admin):
    with fill_media_disk():
        await request_receipt(admin, await create_donation(admin))

    assert await get_next_seq(admin) == 1


async def test_donation_stays_unvoided_when_its_stamp_cannot_be_stored(admin):
    path = f"/donations/{(await create_donation_with_receipt(admin))['id']}"

    with fill_media_disk():
        await admin.post(f"{path}/void", json={"reason": "Entered twice"})

    assert get_json(await admin.get(path))["voided"] is False


async def test_refused_upload_leaves_no_partial_file(admin, settings):
    with fill_media_disk():
        response = await post_file(admin, encode_image())

    assert get_error(response) == (503, "storage_unavailable")
    assert list(settings.media_directory.rglob("*.tmp")) == []


async def test_upload_is_refused_when_the_temporary_directory_is_full(admin):
    with patch.object(SpooledTemporaryFile, "write", side_effect=NO_SPACE_ERROR):
        response = await post_file(admin, encode_image())

    assert get_error(response) == (503, "storage_unavailable")
