from http import HTTPStatus

from mossrose.core.errors import ApiError, ServiceUnavailableError


class InvalidProofError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_proof"
    message = "proof is not a purchase of this app's subscription."


class PurchaseInUseError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "purchase_in_use"
    message = "The purchase is bound to another account. Only a request with isRestore moves it."


class StoreUnavailableError(ServiceUnavailableError):
    code = "store_unavailable"
    message = "The store could not be queried. The account's entitlement is unchanged."
