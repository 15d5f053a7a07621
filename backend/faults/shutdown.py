"""A request that is in flight when SIGTERM arrives."""

import http.client
import json
import time

from faults.cluster import Check, Cluster, create_members

SIGNAL_DELAY_SECONDS = 1


def check_graceful_shutdown(cluster: Cluster) -> list[Check]:
    (member,) = create_members(1)
    server = cluster.servers[1]
    body = json.dumps({"refresh": member.refresh}).encode()
    headers = {"Content-Type": "application/json", "Content-Length": str(len(body))}
    connection = http.client.HTTPConnection("127.0.0.1", server.port, timeout=10)

    connection.request("POST", "/auth/refresh", body[:1], headers)
    time.sleep(SIGNAL_DELAY_SECONDS)
    server.process.terminate()
    time.sleep(SIGNAL_DELAY_SECONDS)
    connection.send(body[1:])
    status = connection.getresponse().status

    connection.close()
    server.process.wait()
    server.start()
    return [Check(f"A request in flight at SIGTERM completes: {status}", status == 200)]
