import asyncio
import os
from urllib.parse import unquote, urlsplit

from nyas.core.errors import OperationError


async def run_postgres_tool(program: str, database_url: str, *arguments: str) -> None:
    """Run pg_dump or pg_restore. The password goes in the environment, which `ps` does not show."""
    environment = dict(os.environ)
    if password := urlsplit(database_url).password:
        environment["PGPASSWORD"] = unquote(password)
        database_url = database_url.replace(f":{password}@", "@", 1)
    try:
        process = await asyncio.create_subprocess_exec(
            program,
            f"--dbname={database_url}",
            "--no-password",
            *arguments,
            env=environment,
            stderr=asyncio.subprocess.PIPE,
        )
    except FileNotFoundError as error:
        raise OperationError(f"{program} is not on PATH. Install PostgreSQL's client.") from error
    _, error_output = await process.communicate()
    if process.returncode != 0:
        raise OperationError(f"{program} failed: {error_output.decode(errors='replace').strip()}")
