"""The production app, in a process that is killed halfway through writing a photo."""

import os
import signal
from contextlib import asynccontextmanager
from types import SimpleNamespace

import aiofiles

from underhook.main import app

__all__ = ["app"]


@asynccontextmanager
async def open_crashing_file(path, _mode):
    def write_half_and_crash(content):
        path.write_bytes(content[: len(content) // 2])
        os.kill(os.getpid(), signal.SIGKILL)

    yield SimpleNamespace(write=write_half_and_crash)


aiofiles.open = open_crashing_file
