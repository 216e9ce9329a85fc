from http import HTTPStatus

from mossrose.core.errors import ApiError


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"
    message = "The bearer token is missing, invalid or expired."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class UnknownCredentialError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unknown_credential"
    message = "No account has this credential."


class CredentialInUseError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "credential_in_use"
    message = "Another account has this credential."


class UnderageError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "underage"
    message = "birthYear does not meet the minimum age."


class AiConsentRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "ai_consent_required"
    message = "This route requires hasAiConsent to be true."
