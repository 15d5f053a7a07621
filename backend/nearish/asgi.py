"""The one ASGI entry point: Socket.IO at /socket.io, and Django everywhere else."""

import gc
import os

import socketio
from a2wsgi import WSGIMiddleware
from django.core.wsgi import get_wsgi_application

# Each thread keeps one PostgreSQL connection.
HTTP_THREAD_COUNT = 10

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "nearish.settings")
wsgi_application = get_wsgi_application()

# These modules import models, which need the app registry that the line above loads.
from nearish.chat.sockets.handlers import hub, server  # noqa: E402
from nearish.cities.preload import preload_city_indexes  # noqa: E402

preload_city_indexes()
# Start-up objects live forever. Scanning them would make each full collection pause chat.
gc.freeze()

application = socketio.ASGIApp(
    server,
    # Django's own ASGI handler runs each request on a new thread, so it cannot reuse connections.
    other_asgi_app=WSGIMiddleware(wsgi_application, workers=HTTP_THREAD_COUNT),  # type: ignore[arg-type]
    on_startup=hub.start,
    on_shutdown=hub.stop,
)
