from sqlmodel import select

from dev.demo.accounts import create_demo_accounts
from dev.demo.community import load_community
from dev.demo.heart_map import load_heart_map
from dev.demo.journal import load_journal
from dev.demo.reflections import load_reflections
from mossrose.accounts.models import User
from mossrose.core.resources import Resources


async def load_demo_data(resources: Resources) -> None:
    """Fill an empty database in one transaction. A database that has users is left unchanged."""
    async with resources.session_factory.begin() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        accounts = await create_demo_accounts(session)
        await load_journal(session, accounts)
        await load_reflections(session, accounts)
        await load_community(session, accounts)
        await load_heart_map(session, accounts)
