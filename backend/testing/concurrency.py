import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(*actions):
    """Start all `actions` at once, each on its own database connection; return their results."""
    barrier = threading.Barrier(len(actions))

    def run_action(action):
        try:
            barrier.wait()
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
