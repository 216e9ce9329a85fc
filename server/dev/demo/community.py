"""Demo stories with roses, care messages and reports."""

import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel, TypeAdapter
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import DemoAccounts
from mossrose.accounts.models import User
from mossrose.community.enums import ReportReason
from mossrose.community.models import CareMessage, Rose, Story
from mossrose.community.reactions import report_story
from mossrose.core.clock import get_current_time
from mossrose.moderation.service import hide_story

STORIES_PATH = Path(__file__).with_suffix(".toml")


class DemoStory(BaseModel):
    title: str
    body: str
    age_minutes: int
    author_name: str | None = None
    is_by_subscriber: bool = False
    is_hidden: bool = False
    rose_count: int = 0
    care_phrase_ids: list[int] = []
    report_reasons: list[ReportReason] = []


async def create_members(session: AsyncSession, *, count: int) -> list[User]:
    """Create accounts that have no credential."""
    members = [User(auth_id=None, birth_year=1990, time_zone="UTC") for _ in range(count)]
    session.add_all(members)
    await session.flush()
    return members


async def create_story(
    session: AsyncSession, demo_story: DemoStory, *, author: User, readers: list[User]
) -> Story:
    story = Story(
        id=uuid4(),
        author_id=author.id,
        author_name=demo_story.author_name,
        title=demo_story.title,
        body=demo_story.body,
        created_at=get_current_time() - timedelta(minutes=demo_story.age_minutes),
    )
    session.add(story)
    await session.flush()
    session.add_all(
        Rose(story_id=story.id, user_id=reader.id) for reader in readers[: demo_story.rose_count]
    )
    session.add_all(
        CareMessage(story_id=story.id, from_user_id=reader.id, phrase_id=phrase_id)
        for reader, phrase_id in zip(readers, demo_story.care_phrase_ids, strict=False)
    )
    for reader, reason in zip(readers, demo_story.report_reasons, strict=False):
        await report_story(session, user_id=reader.id, story_id=story.id, reason=reason)
    return story


async def load_community(session: AsyncSession, accounts: DemoAccounts) -> None:
    document = tomllib.loads(STORIES_PATH.read_text(encoding="utf-8"))
    demo_stories = TypeAdapter(list[DemoStory]).validate_python(document["stories"])
    readers = await create_members(session, count=max(story.rose_count for story in demo_stories))
    members = await create_members(session, count=len(demo_stories))
    for demo_story, member in zip(demo_stories, members, strict=True):
        author = accounts.subscriber if demo_story.is_by_subscriber else member
        story = await create_story(session, demo_story, author=author, readers=readers)
        if demo_story.is_hidden:
            await hide_story(session, moderator=accounts.moderator, story_id=story.id)
