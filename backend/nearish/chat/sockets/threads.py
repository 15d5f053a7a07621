import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from django.db import close_old_connections

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# Separate from the HTTP threads, so that slow uploads cannot delay chat. Each thread keeps one
# PostgreSQL connection.
SOCKET_THREAD_COUNT = 4

_executor = ThreadPoolExecutor(SOCKET_THREAD_COUNT, thread_name_prefix="socket")


async def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run blocking `function` with the connection handling that Django gives an HTTP request."""

    def call_function() -> Result:
        close_old_connections()
        try:
            return function(*args, **kwargs)
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(_executor, call_function)
