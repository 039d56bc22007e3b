import asyncio
import stat
from zipfile import ZipFile

import pytest

from dev.database import create_temporary_database
from dev.settings import build_dev_settings
from nyas.media.models import MediaFile
from tests.support.api import get_error, get_json
from tests.support.donations import create_donation
from tests.support.media import upload_image
from tests.support.operations import open_admin_client, read_tables, run_nyas
from tests.support.receipts import (
    create_donation_with_receipt,
    download_receipt,
    request_receipt,
    set_trust_details,
)


@pytest.fixture
async def target(tmp_path):
    """The settings of an empty database and an empty media directory."""
    async with create_temporary_database(None) as database_url:
        yield build_dev_settings(database_url, tmp_path / "restored-media")


@pytest.fixture
async def receipted_donation(admin):
    await set_trust_details(admin)
    return await create_donation_with_receipt(admin)


@pytest.fixture
async def backup_path(settings, tmp_path, receipted_donation):
    return await create_backup(settings, tmp_path / "backup.zip")


async def create_backup(settings, path):
    result = await run_nyas(settings, "create-backup", path)
    assert result.exit_code == 0, result.output
    return path


async def restore_backup(settings, path):
    result = await run_nyas(settings, "restore-backup", path)
    assert result.exit_code == 0, result.output


def replace_member(path, name, content):
    with ZipFile(path) as archive:
        members = {name: archive.read(name) for name in archive.namelist()} | {name: content}
    with ZipFile(path, "w") as archive:
        for member in members.items():
            archive.writestr(*member)


async def test_restore_holds_every_row(settings, backup_path, target):
    await restore_backup(target, backup_path)

    expected = await read_tables(settings.database_url)
    expected["user_sessions"] = []
    expected["receipt_settings"][0]["needs_sequence_confirmation"] = True
    assert await read_tables(target.database_url) == expected


async def test_backup_during_writes_holds_every_earlier_donation_and_every_receipt(
    settings, admin, receipted_donation, target, tmp_path
):
    donations = [receipted_donation]
    backup = asyncio.create_task(create_backup(settings, tmp_path / "backup.zip"))
    while not backup.done():
        donations.append(await create_donation_with_receipt(admin))

    await restore_backup(target, await backup)

    async with open_admin_client(target) as restored_admin:
        page = get_json(await restored_admin.get("/donations", params={"limit": 5000}))
        restored = page["items"][::-1]
        assert [item["id"] for item in restored] == [item["id"] for item in donations][
            : len(restored)
        ]
        assert page["totals"]["donationCount"] == len(restored) >= 1
        for donation in filter(lambda item: item["receiptNo"], restored):
            original = await download_receipt(admin, donation)
            assert await download_receipt(restored_admin, donation) == original


async def test_restore_holds_an_upload_with_its_thumbnail(settings, admin, target, tmp_path):
    path = f"/media/{await upload_image(admin)}"

    await restore_backup(target, await create_backup(settings, tmp_path / "backup.zip"))

    async with open_admin_client(target) as restored_admin:
        for url in (path, f"{path}?size=thumbnail"):
            assert (await restored_admin.get(url)).content == (await admin.get(url)).content


async def test_no_receipt_is_issued_after_a_restore(backup_path, target):
    await restore_backup(target, backup_path)

    async with open_admin_client(target) as admin:
        response = await request_receipt(admin, await create_donation(admin))

    assert get_error(response) == (409, "receipt_sequence_unconfirmed")


async def test_receipts_continue_from_the_confirmed_number(backup_path, target):
    await restore_backup(target, backup_path)

    async with open_admin_client(target) as admin:
        get_json(await admin.post("/settings/receipt/confirm-sequence", json={"nextSeq": 41}))
        donation = await create_donation_with_receipt(admin)

    assert donation["receiptNo"].endswith("041")


async def test_restore_refuses_a_database_in_use(settings, backup_path, target, admin):
    await create_donation(admin)
    tables = await read_tables(settings.database_url)

    result = await run_nyas(
        target, "restore-backup", backup_path, DATABASE_URL=settings.database_url
    )

    assert "Restore into a new database" in result.output
    assert await read_tables(settings.database_url) == tables


async def test_restore_refuses_a_media_directory_in_use(settings, backup_path, target):
    media_directory = str(settings.media_directory)

    result = await run_nyas(target, "restore-backup", backup_path, MEDIA_DIRECTORY=media_directory)

    assert "already holds files" in result.output
    assert await read_tables(target.database_url) == {}


@pytest.mark.parametrize(
    "damage",
    [lambda content: content[:-100], lambda content: content.replace(b"%PDF", b"%XXX")],
    ids=["truncated", "altered"],
)
async def test_damaged_backup_is_refused_before_anything_is_written(backup_path, target, damage):
    backup_path.write_bytes(damage(backup_path.read_bytes()))

    result = await run_nyas(target, "restore-backup", backup_path)

    assert result.exit_code == 1
    assert await read_tables(target.database_url) == {}


async def test_backup_of_a_newer_version_is_refused(backup_path, target):
    manifest = '{"created_at": "2030-01-01T00:00:00Z", "schema_revision": "9999"}'
    replace_member(backup_path, "manifest.json", manifest)

    result = await run_nyas(target, "restore-backup", backup_path)

    assert "9999 is from a newer version" in result.output


async def test_member_is_not_written_outside_the_media_directory(backup_path, target, tmp_path):
    replace_member(backup_path, "media/../outside", b"content")

    await restore_backup(target, backup_path)

    assert list(tmp_path.rglob("outside")) == []


async def test_interrupted_restore_is_not_served(backup_path, target):
    target.media_directory.write_text("A file in place of the directory fails the media step.")
    await run_nyas(target, "restore-backup", backup_path)
    target.media_directory.unlink()

    result = await run_nyas(target, "serve")

    assert "schema revision none" in result.output


async def test_backup_of_an_older_schema_is_upgraded(target, tmp_path):
    async with create_temporary_database("0002") as database_url:
        source = build_dev_settings(database_url, tmp_path / "media")
        await create_backup(source, tmp_path / "backup.zip")

    await restore_backup(target, tmp_path / "backup.zip")

    async with open_admin_client(target) as admin:
        assert get_json(await admin.get("/settings/receipt"))["needsSequenceConfirmation"]


async def test_existing_backup_is_not_overwritten(settings, backup_path):
    content = backup_path.read_bytes()

    result = await run_nyas(settings, "create-backup", backup_path)

    assert result.exit_code == 1
    assert backup_path.read_bytes() == content


async def test_backup_is_readable_by_its_owner_only(backup_path):
    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600


async def test_missing_receipt_file_is_reported(settings, context, receipted_donation, tmp_path):
    async with context.begin_transaction() as session:
        media_file = await session.get(MediaFile, receipted_donation["receiptFileKey"])
    await context.storage.delete_file(media_file.storage_name)

    result = await run_nyas(settings, "create-backup", tmp_path / "backup.zip")

    assert result.exit_code == 1
    assert media_file.storage_name in result.output
