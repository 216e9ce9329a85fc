"""Fixed-window rate limits, shared across API processes through Redis."""

import asyncio
from enum import StrEnum

import structlog
from fastapi.requests import HTTPConnection
from redis import RedisError

from mossrose.core.errors import RateLimitedError
from mossrose.core.resources import Resources
from mossrose.settings import Settings

WINDOW_DURATION_SEC = 3600

logger = structlog.get_logger()


class RateLimit(StrEnum):
    ACCOUNT_CREATIONS = "account-creations"
    RECOVERY_ATTEMPTS = "recovery-attempts"
    AI_CALLS = "ai-calls"
    UPLOADS = "uploads"
    REPORTS = "reports"
    HEART_CHANGES = "heart-changes"
    FEEDBACK = "feedback"
    PURCHASE_PROOFS = "purchase-proofs"


def get_max_request_count(settings: Settings, limit: RateLimit) -> int:
    return {
        RateLimit.ACCOUNT_CREATIONS: settings.rate_limit_account_creations_per_hour,
        RateLimit.RECOVERY_ATTEMPTS: settings.rate_limit_recovery_attempts_per_hour,
        RateLimit.AI_CALLS: settings.rate_limit_ai_calls_per_hour,
        RateLimit.UPLOADS: settings.rate_limit_uploads_per_hour,
        RateLimit.REPORTS: settings.rate_limit_reports_per_hour,
        RateLimit.HEART_CHANGES: settings.rate_limit_heart_changes_per_hour,
        RateLimit.FEEDBACK: settings.rate_limit_feedback_per_hour,
        RateLimit.PURCHASE_PROOFS: settings.rate_limit_purchase_proofs_per_hour,
    }[limit]


def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer address, which uvicorn takes from a trusted proxy's `X-Forwarded-For`."""
    return connection.client.host if connection.client else "unknown"


async def enforce_rate_limit(resources: Resources, *, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject` (a user id or an address) and raise if it exceeds `limit`.

    The request is allowed when Redis is unavailable, so that an outage locks nobody out.
    """
    key = resources.settings.build_redis_key("rate-limit", limit, subject)
    try:
        async with (
            asyncio.timeout(resources.settings.redis_timeout_sec),
            resources.redis.pipeline() as pipeline,
        ):
            pipeline.set(key, 0, ex=WINDOW_DURATION_SEC, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, request_count, remaining_sec = await pipeline.execute()
    except (RedisError, TimeoutError):
        logger.warning("rate_limit_unavailable", limit=limit)
        return
    if request_count > get_max_request_count(resources.settings, limit):
        raise RateLimitedError(retry_after_sec=remaining_sec)
