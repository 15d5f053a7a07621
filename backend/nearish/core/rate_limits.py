import logging
from dataclasses import dataclass
from datetime import timedelta
from hashlib import blake2s

from django.conf import settings
from django.http import HttpRequest
from redis import RedisError
from rest_framework.throttling import BaseThrottle

from nearish.core.errors import ApiError, ErrorCode
from nearish.core.redis import get_redis

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    """At most `limit` calls per subject in a `window` that starts at the first call.

    While Redis is unreachable, `fail_open` admits every call; otherwise every call gets
    `service_unavailable`.
    """

    name: str
    limit: int
    window: timedelta
    fail_open: bool

    def enforce(self, subject: object) -> None:
        """Count one call by `subject`; raise `rate_limited` when it exceeds `limit`."""
        key = self._build_key(subject)
        try:
            pipeline = get_redis().pipeline(transaction=True)
            pipeline.set(key, 0, ex=self.window, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, call_count, remaining_seconds = pipeline.execute()
        except RedisError as error:
            logger.warning("Redis unavailable for rate limit %s", self.name)
            if self.fail_open:
                return
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
        if call_count > self.limit:
            raise ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=max(remaining_seconds, 1))

    def reset(self, subject: object) -> None:
        """Clear the count of `subject`. If Redis is unreachable, it expires with its window."""
        try:
            get_redis().delete(self._build_key(subject))
        except RedisError:
            logger.warning("Redis unavailable for resetting rate limit %s", self.name)

    def _build_key(self, subject: object) -> str:
        digest = blake2s(str(subject).encode(), digest_size=16).hexdigest()
        return f"{settings.REDIS_KEY_PREFIX}:rate-limit:{self.name}:{digest}"


def get_client_address(request: HttpRequest) -> str:
    """Return the client's IP address, trusting only the PROXY_COUNT nearest proxies."""
    return str(BaseThrottle().get_ident(request))  # type: ignore[arg-type]
