import re
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

from pydantic import ValidationError
from sqlalchemy import delete, inspect

from nyas.auth.models import UserSession
from nyas.backup.archive import DUMP_NAME, MANIFEST_NAME, MEDIA_PREFIX, Manifest
from nyas.backup.postgres_tools import run_postgres_tool
from nyas.core.context import AppContext
from nyas.core.errors import OperationError
from nyas.migrations.runner import apply_migrations, check_revision_is_known, stamp_revision
from nyas.receipts.service import require_sequence_confirmation

# Has no slash and no leading dot, so that a member cannot be written outside MEDIA_DIRECTORY.
MEDIA_MEMBER_PATTERN = re.compile(rf"{MEDIA_PREFIX}(\w[\w.-]*)")


async def restore_backup(context: AppContext, backup_path: Path) -> Manifest:
    """Fill an empty database and media directory, and upgrade to this version's schema."""
    await _check_target_is_empty(context)
    manifest = _verify_archive(backup_path)
    check_revision_is_known(manifest.schema_revision)
    with ZipFile(backup_path) as archive, TemporaryDirectory() as work_directory:
        await run_postgres_tool(
            "pg_restore",
            context.settings.database_url,
            *("--single-transaction", "--no-owner", "--no-privileges", "--no-comments"),
            archive.extract(DUMP_NAME, work_directory),
        )
        for member_name in archive.namelist():
            if match := MEDIA_MEMBER_PATTERN.fullmatch(member_name):
                await context.storage.write_file(match[1], archive.read(member_name))
    async with context.begin_transaction() as session:
        await stamp_revision(session, manifest.schema_revision)
        await apply_migrations(session)
        await require_sequence_confirmation(session)
        # A session that was revoked after the backup, such as a lost phone's, must stay revoked.
        await session.execute(delete(UserSession))
    return manifest


async def _check_target_is_empty(context: AppContext) -> None:
    async with context.engine.connect() as connection:
        table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
    if table_names:
        raise OperationError(
            f"The database of DATABASE_URL already has {len(table_names)} tables. "
            "Restore into a new database, without running `nyas migrate` first."
        )
    media_directory = context.settings.media_directory
    if any(path.is_file() for path in media_directory.rglob("*")):
        raise OperationError(
            f"MEDIA_DIRECTORY {media_directory} already holds files. Restore into an empty one."
        )


def _verify_archive(backup_path: Path) -> Manifest:
    try:
        with ZipFile(backup_path) as archive:
            if corrupt_name := archive.testzip():
                raise OperationError(f"{backup_path} is corrupt at its member {corrupt_name}")
            archive.getinfo(DUMP_NAME)
            return Manifest.model_validate_json(archive.read(MANIFEST_NAME))
    except (BadZipFile, KeyError, ValidationError) as error:
        raise OperationError(f"{backup_path} is not a complete Nyas backup") from error
