import os
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.backup.archive import DUMP_NAME, MANIFEST_NAME, MEDIA_PREFIX, Manifest
from nyas.backup.postgres_tools import run_postgres_tool
from nyas.core.context import AppContext
from nyas.core.errors import OperationError
from nyas.core.storage import FileStorage, sync_directory
from nyas.media.models import MediaFile, MediaReference
from nyas.migrations.runner import get_revision


@dataclass(frozen=True)
class StoredFile:
    name: str
    is_in_use: bool


async def create_backup(context: AppContext, backup_path: Path) -> list[str]:
    """Write one snapshot of the database, and its files, while the server takes writes.

    Return the names of the files that records use and `MEDIA_DIRECTORY` lacks.
    """
    if backup_path.exists():
        raise OperationError(f"{backup_path} already exists")
    with TemporaryDirectory(dir=backup_path.parent, prefix=".nyas-backup-") as work_directory:
        dump_path = Path(work_directory, DUMP_NAME)
        manifest, files = await _dump_database(context, dump_path)
        partial_path = Path(work_directory, "backup.zip")
        partial_path.touch(mode=0o600)
        with partial_path.open("wb") as output:
            with ZipFile(output, "w", strict_timestamps=False) as archive:
                archive.writestr(MANIFEST_NAME, manifest.model_dump_json())
                archive.write(dump_path, DUMP_NAME)
                missing_names = _add_media_files(archive, context.storage, files)
            output.flush()
            os.fsync(output.fileno())
        partial_path.replace(backup_path)
    sync_directory(backup_path.parent)
    return missing_names


async def _dump_database(context: AppContext, dump_path: Path) -> tuple[Manifest, list[StoredFile]]:
    async with context.begin_transaction() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        revision = await get_revision(session)
        if revision is None:
            raise OperationError("The database of DATABASE_URL has no schema to back up")
        manifest = Manifest(created_at=context.get_now(), schema_revision=revision)
        await run_postgres_tool(
            "pg_dump",
            context.settings.database_url,
            "--format=custom",
            f"--snapshot={await session.scalar(select(func.pg_export_snapshot()))}",
            # A restore writes the revision last, so that no server starts on a partial one.
            "--exclude-table-data=alembic_version",
            f"--file={dump_path}",
        )
        return manifest, await _list_stored_files(session)


async def _list_stored_files(session: AsyncSession) -> list[StoredFile]:
    rows = await session.execute(
        select(
            exists().where(MediaReference.file_key == MediaFile.key),
            MediaFile.storage_name,
            MediaFile.thumbnail_storage_name,
        )
    )
    return [StoredFile(name, is_in_use) for is_in_use, *names in rows for name in names if name]


def _add_media_files(archive: ZipFile, storage: FileStorage, files: list[StoredFile]) -> list[str]:
    """Files are immutable and written before their row commits, so they match the snapshot."""
    missing_names = []
    for file in files:
        try:
            archive.write(storage.get_path(file.name), MEDIA_PREFIX + file.name)
        except FileNotFoundError:
            # The cleanup job may have deleted an unused upload since the snapshot.
            if file.is_in_use:
                missing_names.append(file.name)
    return missing_names
