"""Oversized bodies, images and frames, against a process with a memory cap."""

import http.client
import io
import re
import resource
import time
from collections.abc import Callable
from functools import partial
from pathlib import Path

import requests
from PIL import Image
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from faults.cluster import Check, Cluster, create_members
from testing.servers import ServerProcess

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 512 * MEBIBYTE
MAX_REFUSAL_SECONDS = 2
WEBSOCKET_MESSAGE_TOO_BIG = 1009


def check_oversized_input(cluster: Cluster) -> list[Check]:
    (member,) = create_members(1)
    server = cluster.servers[0]
    headers = {"Authorization": f"Bearer {member.access}"}
    resource.prlimit(server.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    pixel_bomb = io.BytesIO()
    Image.new("1", (20_000, 20_000)).save(pixel_bomb, "PNG")

    post_prefix = partial(_post_body_prefix, server, headers)
    upload = partial(_upload_file, server, headers)
    cases: list[tuple[str, Callable[[], int | None], int]] = [
        ("2 GiB JSON body", partial(post_prefix, "/auth/login", "application/json"), 413),
        ("2 GiB upload", partial(post_prefix, "/uploads", "multipart/form-data; boundary=x"), 413),
        ("11 MiB image", partial(upload, b"\xff\xd8\xff" + bytes(11 * MEBIBYTE)), 413),
        ("400-megapixel PNG", partial(upload, pixel_bomb.getvalue()), 413),
        ("17 KiB socket frame", partial(_send_frame, server, 17 * 1024), WEBSOCKET_MESSAGE_TOO_BIG),
    ]
    checks = []
    for description, send_input, expected_status in cases:
        started_at = time.monotonic()
        status = send_input()
        seconds = time.monotonic() - started_at
        checks.append(
            Check(
                f"{description}: {status} in {seconds * 1000:.0f} ms",
                status == expected_status and seconds < MAX_REFUSAL_SECONDS,
            )
        )
    checks.append(
        Check(
            f"Still serving under a {MEMORY_CAP_BYTES // MEBIBYTE} MiB cap; "
            f"peak resident memory {_read_peak_mebibytes(server)} MiB",
            requests.get(f"{server.url}/me", headers=headers).ok,
        )
    )
    return checks


def _post_body_prefix(
    server: ServerProcess, headers: dict[str, str], path: str, content_type: str
) -> int:
    """Announce 2 GiB and send 128 KiB. A server that waited for the rest would time out."""
    connection = http.client.HTTPConnection("127.0.0.1", server.port, timeout=10)
    body_headers = {"Content-Type": content_type, "Content-Length": str(2048 * MEBIBYTE)}
    try:
        connection.request("POST", path, b" " * 128 * 1024, {**headers, **body_headers})
        return connection.getresponse().status
    finally:
        connection.close()


def _upload_file(server: ServerProcess, headers: dict[str, str], content: bytes) -> int:
    return requests.post(
        f"{server.url}/uploads", headers=headers, data={"purpose": "photo"}, files={"file": content}
    ).status_code


def _send_frame(server: ServerProcess, byte_count: int) -> int | None:
    """Return the close code that follows a frame of `byte_count` bytes."""
    with connect(f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket") as socket:
        socket.recv()
        socket.send("4" * byte_count)
        try:
            socket.recv(timeout=10)
        except ConnectionClosed as closure:
            return closure.rcvd.code if closure.rcvd else None
    return None


def _read_peak_mebibytes(server: ServerProcess) -> int:
    status = Path(f"/proc/{server.process.pid}/status").read_text()
    return int(re.findall(r"VmHWM:\s+(\d+) kB", status)[0]) // 1024
