"""The accounts of the test logins."""

import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.credentials import compute_auth_id, normalize_credential
from mossrose.accounts.models import Role, User
from mossrose.core.clock import get_current_time

TEST_LOGINS_PATH = Path(__file__).parent.parent / "test_logins.json"
ACCOUNT_AGE = timedelta(days=92)
SUBSCRIPTION_DURATION = timedelta(days=365)


@dataclass(frozen=True, kw_only=True)
class DemoAccounts:
    free: User
    subscriber: User
    moderator: User


def read_credential(login_name: str) -> str:
    logins: list[dict[str, str]] = json.loads(TEST_LOGINS_PATH.read_bytes())
    return next(login["credential"] for login in logins if login["name"] == login_name)


def build_user(login_name: str, *, display_name: str, country: str) -> User:
    return User(
        auth_id=compute_auth_id(normalize_credential(read_credential(login_name))),
        display_name=display_name,
        country=country,
        birth_year=1995,
        time_zone="UTC",
        has_ai_consent=True,
        has_completed_onboarding=True,
        created_at=get_current_time() - ACCOUNT_AGE,
    )


async def create_demo_accounts(session: AsyncSession) -> DemoAccounts:
    free = build_user("free", display_name="Sam", country="GB")
    subscriber = build_user("subscriber", display_name="Maya", country="US")
    subscriber.subscription_expires_at = get_current_time() + SUBSCRIPTION_DURATION
    moderator = build_user("moderator", display_name="Robin", country="CA")
    moderator.role = Role.MODERATOR
    session.add_all([free, subscriber, moderator])
    await session.flush()
    return DemoAccounts(free=free, subscriber=subscriber, moderator=moderator)
