from mossrose.accounts.errors import InvalidTokenError


class AccountDeletedError(InvalidTokenError):
    code = "account_deleted"
    message = "The account of the bearer token is already deleted."
