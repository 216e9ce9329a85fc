import pytest

from tests.support.records import create_entry


@pytest.fixture
async def entry(user):
    return await create_entry(user)
