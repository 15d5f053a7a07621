from datetime import timedelta
from unittest.mock import patch

import pytest
from django.test import RequestFactory
from redis import ConnectionError

from nearish.core.errors import ApiError
from nearish.core.rate_limits import RateLimit, get_client_address
from testing.concurrency import run_concurrently


def build_limit(*, fail_open=False):
    return RateLimit(name="test", limit=10, window=timedelta(minutes=1), fail_open=fail_open)


def get_error_code(limit, subject="ana"):
    try:
        limit.enforce(subject)
    except ApiError as error:
        return error.code
    return None


def test_admits_exactly_the_limit_of_concurrent_calls():
    limit = build_limit()

    codes = run_concurrently(*[lambda: get_error_code(limit)] * 25)

    assert (codes.count(None), codes.count("rate_limited")) == (10, 15)


def test_counts_each_subject_separately():
    limit = build_limit()
    for _ in range(10):
        limit.enforce("ana")

    assert get_error_code(limit, "bruno") is None


@pytest.mark.parametrize(("fail_open", "expected"), [(True, None), (False, "service_unavailable")])
def test_redis_outage_follows_fail_open(fail_open, expected):
    with patch("redis.client.Pipeline.execute", side_effect=ConnectionError):
        assert get_error_code(build_limit(fail_open=fail_open)) == expected


@pytest.mark.parametrize(("proxy_count", "expected"), [(0, "127.0.0.1"), (1, "192.0.2.2")])
def test_client_address_ignores_forwarded_entries_of_the_client(settings, proxy_count, expected):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = RequestFactory().get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert get_client_address(request) == expected
