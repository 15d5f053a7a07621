"""Clients exchange messages across two processes while every component fails once."""

import asyncio
import time
from collections.abc import Callable

import aiohttp

from faults.chat_client import ChatClient
from faults.cluster import Check, Cluster, Member, create_members

CLIENT_COUNT = 50
MESSAGES_PER_CLIENT = 200
MESSAGE_COUNT = CLIENT_COUNT * MESSAGES_PER_CLIENT
OUTAGE_SECONDS = 3
SEND_TIMEOUT_SECONDS = 900
CATCH_UP_TIMEOUT_SECONDS = 30


def check_messaging(cluster: Cluster) -> list[Check]:
    return asyncio.run(_exchange_messages(cluster, create_members(CLIENT_COUNT)))


async def _exchange_messages(cluster: Cluster, members: list[Member]) -> list[Check]:
    async with aiohttp.ClientSession() as http, asyncio.TaskGroup() as tasks:
        # Members 2n and 2n + 1 are peers, and always on different processes.
        clients = [
            ChatClient(member, members[index ^ 1], cluster.servers[index % 2].url, http)
            for index, member in enumerate(members)
        ]
        background_tasks = [
            tasks.create_task(coroutine)
            for client in clients
            for coroutine in (client.maintain_connection(), client.process_catch_ups())
        ]
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await asyncio.gather(
                _inject_faults(cluster, clients),
                *(client.send_messages(MESSAGES_PER_CLIENT) for client in clients),
            )
        await _wait_for_catch_up(clients)
        checks = await _verify_histories(clients)
        for task in background_tasks:
            task.cancel()
    return checks


async def _inject_faults(cluster: Cluster, clients: list[ChatClient]) -> None:
    first_server, second_server = cluster.servers
    # The last fault outlasts the sending, so that no later message reveals the gap that it leaves.
    faults: list[tuple[float, str, Callable[[], None], Callable[[], None]]] = [
        (0.15, "SIGKILL to server 1", first_server.kill, first_server.start),
        (0.35, "SIGKILL to Redis", cluster.redis.kill, cluster.redis.start),
        (0.55, "PostgreSQL crash", cluster.postgres.kill, cluster.postgres.start),
        (0.75, "SIGTERM to server 2", second_server.stop, second_server.start),
        (0.99, "SIGKILL to Redis", cluster.redis.kill, cluster.redis.start),
    ]
    for progress, description, stop, start in faults:
        while _count_acknowledged(clients) < progress * MESSAGE_COUNT:
            await asyncio.sleep(0.01)
        print(f"      {description} after {_count_acknowledged(clients)} messages")
        await asyncio.to_thread(stop)
        await asyncio.sleep(OUTAGE_SECONDS)
        await asyncio.to_thread(start)


async def _wait_for_catch_up(clients: list[ChatClient]) -> None:
    deadline = time.monotonic() + CATCH_UP_TIMEOUT_SECONDS
    while time.monotonic() < deadline and any(
        len(client.bodies_by_sequence) < 2 * MESSAGES_PER_CLIENT for client in clients
    ):
        await asyncio.sleep(0.1)


async def _verify_histories(clients: list[ChatClient]) -> list[Check]:
    lost_count = duplicate_count = unordered_count = incomplete_count = 0
    for index, client in enumerate(clients):
        history = [(row["sequence"], row["body"]) for row in await client.fetch_history(0)]
        lost_count += len(set(client.acknowledged) - set(history))
        incomplete_count += client.bodies_by_sequence != dict(history)
        unordered_count += client.acknowledged != sorted(client.acknowledged)
        if index % 2 == 0:
            duplicate_count += len(history) - len({body for _, body in history})

    resend_count = sum(client.resend_count for client in clients)
    catch_up_count = sum(client.catch_up_count for client in clients)
    print(f"      {resend_count} retried sends, {catch_up_count} catch-ups")
    acknowledged_count = _count_acknowledged(clients)
    return [
        Check(
            f"{acknowledged_count} messages acknowledged, nobody signed out",
            acknowledged_count == MESSAGE_COUNT,
        ),
        Check(f"{lost_count} lost", lost_count == 0),
        Check(f"{duplicate_count} duplicated", duplicate_count == 0),
        Check(f"{unordered_count} clients with messages out of order", unordered_count == 0),
        Check(f"{incomplete_count} clients did not catch up", incomplete_count == 0),
    ]


def _count_acknowledged(clients: list[ChatClient]) -> int:
    return sum(len(client.acknowledged) for client in clients)
