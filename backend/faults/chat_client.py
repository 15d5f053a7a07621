"""A client that follows the protocol in docs/api.md, as the app does."""

import asyncio
import uuid
from typing import Any

import aiohttp
import socketio

from faults.cluster import Member

ACK_TIMEOUT_SECONDS = 10
RETRY_DELAY_SECONDS = 0.3
# `awaiting_reply` is retried because the peer's own first message is on its way.
RETRYABLE_CODES = {"service_unavailable", "rate_limited", "awaiting_reply"}


class ChatClient:
    """Exchanges messages with one peer. It reads history only when the protocol says so."""

    def __init__(self, member: Member, peer: Member, url: str, http: aiohttp.ClientSession) -> None:
        self.member = member
        self.acknowledged: list[tuple[int, str]] = []
        self.bodies_by_sequence: dict[int, str] = {}
        self.resend_count = 0
        self.catch_up_count = 0
        self._peer = peer
        self._url = url
        self._http = http
        self._access = member.access
        self._contiguous_sequence = 0
        self._needs_catch_up = asyncio.Event()
        self._socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._socket.on("message:new", self._receive_message)
        self._socket.on("sync:required", lambda payload: self._needs_catch_up.set())

    async def maintain_connection(self) -> None:
        try:
            while True:
                if not self._socket.connected:
                    await self._connect()
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        finally:
            await self._socket.disconnect()

    async def process_catch_ups(self) -> None:
        while await self._needs_catch_up.wait():
            self._needs_catch_up.clear()
            self.catch_up_count += 1
            for message in await self.fetch_history(self._contiguous_sequence):
                self._store_message(message["sequence"], message["body"])

    async def send_messages(self, count: int) -> None:
        for index in range(count):
            body = f"confidential {self.member.id} {index}"
            payload = {"clientId": str(uuid.uuid4()), "recipientId": self._peer.id, "body": body}
            while (ack := await self._send_once(payload)) is None:
                self.resend_count += 1
            self.acknowledged.append((ack["sequence"], body))
            self._receive_message({"sequence": ack["sequence"], "body": body})

    async def fetch_history(self, after_sequence: int) -> list[dict[str, Any]]:
        """Return the messages after `after_sequence`, oldest first."""
        conversation = await self._send_request("GET", f"/conversations/with/{self._peer.id}")
        if conversation.get("code") == "not_found":
            return []
        path = f"/conversations/{conversation['id']}/messages"
        query = {"afterSequence": str(after_sequence)}
        messages: list[dict[str, Any]] = []
        while True:
            page = await self._send_request("GET", path, params=query)
            messages += page["results"]
            if page["nextCursor"] is None:
                return messages[::-1]
            query["cursor"] = page["nextCursor"]

    async def _connect(self) -> None:
        tokens = await self._send_request(
            "POST", "/auth/refresh", json={"refresh": self.member.refresh}
        )
        self._access = tokens["access"]
        try:
            await self._socket.connect(
                self._url,
                auth={"token": self._access},
                transports=["websocket"],
                wait_timeout=ACK_TIMEOUT_SECONDS,
            )
        except socketio.exceptions.ConnectionError:
            return
        self._needs_catch_up.set()

    async def _send_once(self, payload: dict[str, str]) -> dict[str, Any] | None:
        """Return the ack, or None when the same payload must be sent again."""
        try:
            ack = await self._socket.call("message:send", payload, timeout=ACK_TIMEOUT_SECONDS)
        except socketio.exceptions.SocketIOError:
            ack = {"error": {"code": "service_unavailable"}}
        if "error" not in ack:
            return dict(ack)
        if ack["error"]["code"] not in RETRYABLE_CODES:
            raise RuntimeError(f"message:send was refused: {ack['error']}")
        await asyncio.sleep(ack["error"].get("retryAfterSeconds", RETRY_DELAY_SECONDS))
        return None

    async def _send_request(self, method: str, path: str, **options: Any) -> dict[str, Any]:
        """Retry through outages. A 401 or 403, which would sign the app out, fails the run."""
        headers = {"Authorization": f"Bearer {self._access}"}
        while True:
            try:
                async with self._http.request(
                    method, self._url + path, headers=headers, **options
                ) as response:
                    if response.status in (200, 404):
                        return dict(await response.json())
                    if response.status != 503:
                        raise RuntimeError(f"{method} {path} returned {response.status}")
            except aiohttp.ClientError:
                pass  # The server process is down; the loop retries.
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    def _receive_message(self, message: dict[str, Any]) -> None:
        self._store_message(message["sequence"], message["body"])
        if message["sequence"] > self._contiguous_sequence:
            self._needs_catch_up.set()

    def _store_message(self, sequence: int, body: str) -> None:
        self.bodies_by_sequence[sequence] = body
        while self._contiguous_sequence + 1 in self.bodies_by_sequence:
            self._contiguous_sequence += 1
