import pytest

from tests.support.accounts import create_active_user
from tests.support.stories import create_author


@pytest.fixture
async def other_author(app):
    return await create_author(app)


@pytest.fixture
async def user(app, other_author):
    return await create_active_user(app, other_author)
