"""Real server processes, for tests and the fault script."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping
from pathlib import Path
from typing import IO

import requests

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + DEFAULT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {DEFAULT_TIMEOUT_SECONDS} s: {description}")
        time.sleep(0.02)


class ServerProcess:
    """`python -m nearish.server` on loopback; `environment` adds to this process's variables."""

    def __init__(
        self,
        environment: Mapping[str, str],
        port: int | None = None,
        log_file: IO[bytes] | None = None,
    ) -> None:
        self.port = port or find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self._environment = {**os.environ, **environment}
        self._log_file = log_file

    def __enter__(self) -> "ServerProcess":
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        self.process = subprocess.Popen(
            [sys.executable, "-m", "nearish.server", "--port", str(self.port)],
            cwd=BACKEND_DIRECTORY,
            env=self._environment,
            stderr=self._log_file,
        )
        try:
            wait_until(self._is_listening, f"server on port {self.port} to start")
        except BaseException:
            self.kill()
            raise

    def stop(self) -> None:
        self.process.terminate()
        self.process.wait()

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def _is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"Server exited with status {self.process.returncode}")
        try:
            requests.get(f"{self.url}/health", timeout=DEFAULT_TIMEOUT_SECONDS).raise_for_status()
        except requests.ConnectionError:
            return False
        return True
