"""What the servers and the worker logged through all the other scenarios."""

import re

from faults.cluster import Check, Cluster
from faults.live_shares import LON

PRIVATE_PATTERNS = {
    "message text": "confidential",
    "coordinates": re.escape(str(LON)),
    "access or refresh tokens": r"eyJ[\w-]+\.",
    "share tokens": r"/live/[\w-]{22}",
}


def check_logs(cluster: Cluster) -> list[Check]:
    log_text = cluster.application_log.read_text()
    return [
        Check(f"The log holds no {description}", not re.search(pattern, log_text))
        for description, pattern in PRIVATE_PATTERNS.items()
    ]
