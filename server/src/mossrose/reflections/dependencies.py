from mossrose.accounts.dependencies import DetachedUser
from mossrose.reflections.errors import SubscriptionRequiredError


async def require_subscription(user: DetachedUser) -> None:
    if not user.is_subscriber:
        raise SubscriptionRequiredError
