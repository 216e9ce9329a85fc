import pytest

from mossrose.accounts.models import Role
from tests.support.clients import create_signed_in_user
from tests.support.stories import create_author, create_story


@pytest.fixture
async def author(app):
    return await create_author(app)


@pytest.fixture
async def story_id(author):
    return await create_story(author)


@pytest.fixture
async def moderator(app):
    return await create_signed_in_user(app, role=Role.MODERATOR)
