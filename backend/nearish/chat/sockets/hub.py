"""The sockets of this process: who holds them, what they receive and when they close."""

import asyncio
from typing import NamedTuple
from uuid import UUID

import socketio
from django.utils import timezone

from nearish.chat.sockets.sessions import SocketSession, find_revoked_sessions
from nearish.chat.sockets.subscriber import EventSubscriber
from nearish.chat.sockets.threads import run_in_thread
from nearish.core.realtime import REVOCATION_EVENT, Event, RevocationReason

# PostgreSQL accepts at most 65,535 bound parameters in a statement.
REVALIDATION_BATCH_SIZE = 5000


class Connection(NamedTuple):
    session: SocketSession
    expiry_timer: asyncio.TimerHandle


class SocketHub:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server
        self._subscriber = EventSubscriber(
            on_event=self._deliver_event, on_connect=self._resynchronize_sockets
        )
        self._connections: dict[str, Connection] = {}
        self._sids_by_user_id: dict[UUID, set[str]] = {}

    async def start(self) -> None:
        self._subscriber_task = asyncio.create_task(self._subscriber.run())

    async def stop(self) -> None:
        self._subscriber_task.cancel()
        await asyncio.wait([self._subscriber_task])
        await self._server.shutdown()

    def get_session(self, sid: str) -> SocketSession | None:
        connection = self._connections.get(sid)
        return connection.session if connection else None

    async def add_socket(self, sid: str, session: SocketSession) -> None:
        expiry_timer = asyncio.get_running_loop().call_later(
            (session.expires_at - timezone.now()).total_seconds(),
            self.schedule_revocation,
            sid,
            RevocationReason.TOKEN_EXPIRED,
        )
        self._connections[sid] = Connection(session, expiry_timer)
        self._sids_by_user_id.setdefault(session.user_id, set()).add(sid)
        await self._subscriber.subscribe(session.user_id)

    async def remove_socket(self, sid: str) -> None:
        connection = self._connections.pop(sid, None)
        if connection is None:
            return
        connection.expiry_timer.cancel()
        user_id = connection.session.user_id
        self._sids_by_user_id[user_id].remove(sid)
        if not self._sids_by_user_id[user_id]:
            del self._sids_by_user_id[user_id]
            await self._subscriber.unsubscribe(user_id)

    def schedule_revocation(self, sid: str, reason: RevocationReason) -> None:
        """Revoke `sid` in a task of its own, which lets a running handler send its ack first."""
        self._server.start_background_task(self._revoke_socket, sid, reason)

    async def _revoke_socket(self, sid: str, reason: RevocationReason) -> None:
        await self.remove_socket(sid)
        await self._server.emit(REVOCATION_EVENT, {"code": reason}, to=sid)
        await self._server.disconnect(sid)

    async def _deliver_event(self, event: Event) -> None:
        sids = [
            sid
            for sid in self._sids_by_user_id.get(event.user_id, ())
            if event.session_id in (None, self._connections[sid].session.session_id)
        ]
        for sid in sids:
            if event.name == REVOCATION_EVENT:
                await self._revoke_socket(sid, RevocationReason(str(event.payload["code"])))
            else:
                await self._server.emit(event.name, event.payload, to=sid)

    async def _resynchronize_sockets(self) -> None:
        """Make up for the revocations and events published while Redis was unreachable."""
        sessions = [(sid, connection.session) for sid, connection in self._connections.items()]
        for start in range(0, len(sessions), REVALIDATION_BATCH_SIZE):
            batch = dict(sessions[start : start + REVALIDATION_BATCH_SIZE])
            reasons = await run_in_thread(find_revoked_sessions, batch.values())
            for sid, session in batch.items():
                if session in reasons:
                    await self._revoke_socket(sid, reasons[session])
                else:
                    await self._server.emit("sync:required", {}, to=sid)
