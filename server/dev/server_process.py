"""Runs the production entry point, `nyas serve`, as a child process on loopback."""

import asyncio
import os
import signal
import socket
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

from nyas.core.settings import Settings

NYAS_EXECUTABLE = Path(sys.executable).with_name("nyas")
SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 120
POLL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables with which `nyas` runs on the database and media of `settings`."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": settings.smtp_sender.email,
        "PUSH_SENDER": "dev.push_sender:FakePushSender",
        "PUBLIC_REQUESTS_PER_MINUTE": "1000000",
        "PYTHONPATH": str(SERVER_DIRECTORY),
    }


class ServerProcess:
    """One `nyas serve` on a fixed port, which can be killed and started again."""

    _process: asyncio.subprocess.Process

    def __init__(self, environment: Mapping[str, str], log_path: Path, worker_count: int) -> None:
        self.environment = environment
        self._worker_count = worker_count
        self.log_path = log_path
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.live_url = f"ws://127.0.0.1:{self.port}/live"

    @property
    def pid(self) -> int:
        return self._process.pid

    async def start(self) -> None:
        """Start the process, and return once it answers `/health`."""
        with self.log_path.open("a") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *(NYAS_EXECUTABLE, "serve", f"--port={self.port}"),
                f"--workers={self._worker_count}",
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                # A process group of its own lets `kill` reach the workers and nothing else.
                process_group=0,
            )
        async with (
            asyncio.timeout(START_TIMEOUT_SECONDS),
            httpx.AsyncClient(trust_env=False) as client,
        ):
            while self._process.returncode is None:
                with suppress(httpx.TransportError):
                    await client.get(f"{self.url}/health")
                    return
                await asyncio.sleep(POLL_SECONDS)
        raise ChildProcessError(f"nyas serve exited at start:\n{self.log_path.read_text()}")

    async def terminate(self) -> None:
        """Send SIGTERM, and wait for the graceful shutdown."""
        self._process.terminate()
        await self._process.wait()

    async def kill(self) -> None:
        if self._process.returncode is None:
            os.killpg(self.pid, signal.SIGKILL)
            await self._process.wait()


@asynccontextmanager
async def run_server_process(
    environment: Mapping[str, str], log_path: Path, worker_count: int = 1
) -> AsyncIterator[ServerProcess]:
    process = ServerProcess(environment, log_path, worker_count)
    try:
        await process.start()
        yield process
    finally:
        await process.kill()
