"""The Socket.IO server and its handlers."""

import logging
from functools import partial
from typing import Any

import socketio

from nearish.chat.limits import MAX_FRAME_BYTES
from nearish.chat.sockets.commands import COMMANDS, Command
from nearish.chat.sockets.hub import SocketHub
from nearish.chat.sockets.sessions import (
    REVOCATION_REASONS,
    authenticate_socket,
    authorize_session,
)
from nearish.chat.sockets.threads import run_in_thread
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.exception_handlers import convert_to_api_error

logger = logging.getLogger(__name__)

# The library logs each packet, with tokens and message text, at INFO.
library_logger = logging.getLogger("socketio")
library_logger.setLevel(logging.ERROR)

server = socketio.AsyncServer(
    async_mode="asgi",
    transports=["websocket"],
    max_http_buffer_size=MAX_FRAME_BYTES,
    # A token authenticates the socket, not a cookie, so another origin gains nothing.
    cors_allowed_origins=[],
    # One event at a time per socket keeps sends in order and bounds the queued work.
    async_handlers=False,
    logger=library_logger,
    engineio_logger=library_logger,
)
hub = SocketHub(server)


async def handle_connect(sid: str, environ: dict[str, Any], auth: object) -> None:
    try:
        session = await run_in_thread(authenticate_socket, auth)
        await hub.add_socket(sid, session)
        # Checked after subscribing, so that no revocation falls between the check and the channel.
        await run_in_thread(authorize_session, session)
        if hub.get_session(sid) is None:
            raise ApiError(ErrorCode.NOT_AUTHENTICATED)
    except Exception as exception:
        await hub.remove_socket(sid)
        error = _convert_exception(exception)
        raise socketio.exceptions.ConnectionRefusedError(
            error.message, error.to_dict()
        ) from exception


async def handle_disconnect(sid: str, reason: str) -> None:
    await hub.remove_socket(sid)


async def handle_command(
    command: Command, sid: str, payload: object = None, *extra_arguments: object
) -> dict[str, Any]:
    """Return the ack of `command`. A handler that raises would leave the client without one."""
    session = hub.get_session(sid)
    if session is None:
        return {"error": ApiError(ErrorCode.NOT_AUTHENTICATED).to_dict()}
    try:
        return await run_in_thread(lambda: command(authorize_session(session), payload))
    except Exception as exception:  # noqa: BLE001
        error = _convert_exception(exception)
        if error.code in REVOCATION_REASONS:
            hub.schedule_revocation(sid, REVOCATION_REASONS[error.code])
        return {"error": error.to_dict()}


def _convert_exception(exception: Exception) -> ApiError:
    if error := convert_to_api_error(exception):
        return error
    logger.error("Socket handler failed", exc_info=exception)
    return ApiError(ErrorCode.SERVER_ERROR)


server.on("connect", handle_connect)
server.on("disconnect", handle_disconnect)
for event_name, event_command in COMMANDS.items():
    server.on(event_name, partial(handle_command, event_command))
