import asyncio

from testing.event_loop import run_coroutine
from testing.servers import find_free_port


class TcpProxy:
    """Forwards a loopback port to a service, so that a test can cut off one client of it."""

    def __init__(self, host, port):
        self.port = find_free_port()
        self._target = (host, port)
        self._writers = []

    def start(self):
        self._listener = run_coroutine(asyncio.start_server(self._forward, "127.0.0.1", self.port))

    def stop(self):
        run_coroutine(self._close_connections())

    async def _close_connections(self):
        self._listener.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _forward(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            _copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer)
        )


async def _copy_stream(reader, writer):
    while data := await reader.read(65536):
        writer.write(data)
    writer.close()
