"""Starts one server process: `python -m nearish.server [--host H] [--port P] [--reload]`."""

import argparse

import uvicorn

from nearish.chat.limits import MAX_FRAME_BYTES

GRACEFUL_SHUTDOWN_SECONDS = 20
# Longer than the gateway's upstream keepalive_timeout, so the gateway always closes first.
KEEP_ALIVE_SECONDS = 75


def run_server() -> None:
    parser = argparse.ArgumentParser(description="Serve the Nearish API and its sockets.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    arguments = parser.parse_args()

    uvicorn.run(
        "nearish.asgi:application",
        host=arguments.host,
        port=arguments.port,
        reload=arguments.reload,
        reload_dirs=["nearish"] if arguments.reload else None,
        lifespan="on",
        ws_max_size=MAX_FRAME_BYTES,
        # Compression state would double the memory of an idle socket.
        ws_per_message_deflate=False,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        # Django's settings decide which forwarded headers to trust, and configure logging.
        proxy_headers=False,
        log_config=None,
        # A request path can hold a live-share token.
        access_log=False,
        server_header=False,
    )


if __name__ == "__main__":
    run_server()
