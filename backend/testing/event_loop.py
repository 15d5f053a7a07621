import asyncio
import threading
from functools import cache


@cache
def _start_event_loop():
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, daemon=True).start()
    return loop


def run_coroutine(coroutine):
    """Run `coroutine` on a loop that keeps running between the calls of a synchronous test."""
    return asyncio.run_coroutine_threadsafe(coroutine, _start_event_loop()).result()
