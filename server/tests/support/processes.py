"""Runs the server's entry points as subprocesses."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager

import httpx

from dev.settings import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
# Everything else is left out, so that a developer's own settings cannot reach a test.
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "USER", "LOGNAME", "LANG", "TMPDIR", "PG")


async def wait_until(get_result):
    """Poll the coroutine function get_result, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def run_module(arguments, environment):
    """Run `python -m` to completion, and return the CompletedProcess."""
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
async def run_server_module(arguments, environment, port, log_path):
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


async def _is_serving(client, process, log_path):
    assert process.returncode is None, log_path.read_text()
    try:
        return (await client.get("/health")).is_success
    except httpx.TransportError:
        return False


def _build_environment(variables):
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.startswith(INHERITED_VARIABLE_PREFIXES)
    }
    return inherited_variables | {name: str(value) for name, value in variables.items()}
