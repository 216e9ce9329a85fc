from typing import Annotated

from fastapi import Depends

from mossrose.accounts.dependencies import CurrentUser
from mossrose.accounts.models import Role, User
from mossrose.moderation.errors import ModeratorRequiredError


async def require_moderator(user: CurrentUser) -> User:
    if user.role != Role.MODERATOR:
        raise ModeratorRequiredError
    return user


Moderator = Annotated[User, Depends(require_moderator)]
