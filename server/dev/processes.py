"""Runs the server's entry points as subprocesses, for the tests and the benchmarks."""

import asyncio
import os
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from pathlib import Path
from typing import TypeVar

import httpx

from dev.settings import SERVER_DIRECTORY

Result = TypeVar("Result")

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
# Everything else is left out, so that a developer's own settings cannot reach a test.
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "USER", "LOGNAME", "LANG", "TMPDIR", "PG")


async def wait_until(get_result: Callable[[], Awaitable[Result]]) -> Result:
    """Poll the coroutine function get_result, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


async def run_module(
    arguments: Sequence[str], environment: Mapping[str, object]
) -> subprocess.CompletedProcess[str]:
    """Run `python -m` to completion, and capture its output."""
    return await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=_build_environment(environment),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@asynccontextmanager
async def run_server_module(
    arguments: Sequence[str], environment: Mapping[str, object], port: int, log_path: Path
) -> AsyncIterator[asyncio.subprocess.Process]:
    """Start `python -m`, wait until it answers on port, and stop it when the block ends."""
    with log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=_build_environment(environment),
            stdout=log_file,
            stderr=log_file,
        )
    try:
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", trust_env=False
        ) as client:
            await wait_until(lambda: _is_serving(client, process, log_path))
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


async def _is_serving(
    client: httpx.AsyncClient, process: asyncio.subprocess.Process, log_path: Path
) -> bool:
    if process.returncode is not None:
        log = await asyncio.to_thread(log_path.read_text)
        raise RuntimeError(f"The server exited with status {process.returncode}:\n{log}")
    try:
        return (await client.get("/health")).is_success
    except httpx.TransportError:
        return False


def _build_environment(variables: Mapping[str, object]) -> dict[str, str]:
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.startswith(INHERITED_VARIABLE_PREFIXES)
    }
    return inherited_variables | {name: str(value) for name, value in variables.items()}
