from http import HTTPStatus

from mossrose.core.errors import ApiError


class ModeratorRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "moderator_required"
    message = "This route requires the moderator role."
