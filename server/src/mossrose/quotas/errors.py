from mossrose.core.errors import RateLimitedError


class DailyLimitReachedError(RateLimitedError):
    code = "daily_limit_reached"
    message = "The daily limit is reached."
