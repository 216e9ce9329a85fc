from http import HTTPStatus

from mossrose.core.errors import ApiError


class SubscriptionRequiredError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "subscription_required"
    message = "This route requires an active subscription."
