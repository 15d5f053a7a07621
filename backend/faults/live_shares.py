"""Live shares and the contact's page, while the mail server and then Redis are down."""

import secrets
import uuid
from datetime import UTC, datetime

import requests

from faults.cluster import Check, Cluster, Member, create_members
from testing.servers import wait_until

LAT, LON = -8.06317, -34.87113


def check_live_shares(cluster: Cluster) -> list[Check]:
    (member,) = create_members(1)
    url = cluster.servers[0].url

    log_offset = cluster.application_log.stat().st_size
    requests.post(f"{url}/auth/code", json={"email": "new@example.com"}).raise_for_status()
    wait_until(
        lambda: b"ConnectionRefusedError" in cluster.application_log.read_bytes()[log_offset:],
        "the worker to fail on the mail server",
    )
    checks = [Check("Panic works with the mail server down", _run_panic(cluster, member))]

    cluster.redis.kill()
    checks.append(Check("Panic works with Redis down as well", _run_panic(cluster, member)))
    cluster.redis.start()
    return checks


def _run_panic(cluster: Cluster, member: Member) -> bool:
    """Share through one process, and watch the page on the other."""
    phone_url, contact_url = (server.url for server in cluster.servers)
    share_id, token = str(uuid.uuid4()), secrets.token_urlsafe(16)
    page_url = f"{contact_url}/live/{token}"
    share = {
        "id": share_id,
        "token": token,
        "kind": "panic",
        "durationMinutes": 240,
        "elapsedSeconds": 0,
        "contactIds": [],
    }
    fix = {"lat": LAT, "lon": LON, "accuracyMeters": 9, "recordedAt": datetime.now(UTC).isoformat()}

    with requests.Session() as phone:
        tokens = phone.post(f"{phone_url}/auth/refresh", json={"refresh": member.refresh})
        tokens.raise_for_status()
        phone.headers["Authorization"] = f"Bearer {tokens.json()['access']}"
        phone.post(f"{phone_url}/shares", json=share).raise_for_status()
        phone.put(f"{phone_url}/shares/{share_id}/location", json=fix).raise_for_status()
        live_page = requests.get(page_url).text
        phone.delete(f"{phone_url}/shares/{share_id}").raise_for_status()
    ended_page = requests.get(page_url).text
    return str(LON) in live_page and 'data-state="ended"' in ended_page
