import asyncio
import os
from pathlib import Path

from nyas.core.errors import StorageUnavailableError


class FileStorage:
    """Immutable files under `MEDIA_DIRECTORY`. The server generates their names."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, name: str) -> Path:
        return self._directory / name[:2] / name

    async def write_file(self, name: str, content: bytes) -> None:
        """Store `content` durably. Call it before the commit of the row that names the file."""
        try:
            await asyncio.to_thread(_write_atomically, self.get_path(name), content)
        except OSError as error:
            message = f"Cannot write to MEDIA_DIRECTORY: {error.strerror}"
            raise StorageUnavailableError(message) from error

    async def delete_file(self, name: str) -> None:
        await asyncio.to_thread(self.get_path(name).unlink, missing_ok=True)


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{path.name}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    sync_directory(path.parent)
    sync_directory(path.parent.parent)


def sync_directory(directory: Path) -> None:
    """Make the names in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
