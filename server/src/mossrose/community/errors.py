from http import HTTPStatus

from mossrose.core.errors import ApiError


class RulesNotAcceptedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "rules_not_accepted"
    message = "This route requires hasAcceptedCommunityRules to be true."


class PostingSuspendedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "posting_suspended"
    message = "A moderator has suspended this account from posting."


class OwnStoryError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "own_story"
    message = "This action applies only to another author's story."


class StoryAlreadyPostedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "story_already_posted"
    message = "The story with this id has different content or is deleted."


class RefusedContentError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, *, field_name: str, content_kind: str) -> None:
        self.code = f"contains_{content_kind}"
        super().__init__(f"{field_name}: must contain no {content_kind.replace('_', ' ')}")
