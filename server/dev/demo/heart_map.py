"""Demo hearts. Of the test logins, only the subscriber has one."""

import tomllib
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import DemoAccounts
from dev.demo.community import create_members
from mossrose.heart_map.models import CountryCounter, MapHeart

HEART_COUNTS_PATH = Path(__file__).with_suffix(".toml")


async def load_heart_map(session: AsyncSession, accounts: DemoAccounts) -> None:
    heart_counts: dict[str, int] = tomllib.loads(HEART_COUNTS_PATH.read_text(encoding="utf-8"))
    for country, member_count in heart_counts.items():
        users = await create_members(session, count=member_count)
        if country == accounts.subscriber.country:
            users.append(accounts.subscriber)
        session.add_all(MapHeart(user_id=user.id, country=country) for user in users)
        session.add(CountryCounter(country=country, heart_count=len(users)))
