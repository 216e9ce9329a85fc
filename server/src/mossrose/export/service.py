from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.community.models import AuthorBlock, CareMessage, Report, Rose, Story
from mossrose.core.database import TableModel, execute_statement
from mossrose.export.schemas import AccountExport, ExportedProfile, ExportedStory
from mossrose.feedback.models import Feedback
from mossrose.heart_map.models import MapHeart
from mossrose.moderation.models import ModerationAction
from mossrose.quotas.models import QuotaCounter
from mossrose.reflections.models import ReflectionReport
from mossrose.subscriptions.models import StorePurchase
from mossrose.sync.models import RecordRow


def select_columns(model: type[TableModel], *column_names: str) -> Select[Any]:
    return Select(*(getattr(model, name).label(to_camel(name)) for name in column_names))


def build_activity_queries(user_id: UUID) -> dict[str, Select[Any]]:
    """Columns are listed explicitly, so that no other user's id and no secret is exported."""
    is_own_story = col(Story.author_id) == user_id
    roses = select_columns(Rose, "story_id", "created_at")
    care_messages = select_columns(CareMessage, "story_id", "phrase_id", "created_at")
    story_reports = select_columns(Report, "story_id", "reason", "created_at", "dismissed_at")
    blocks = select_columns(AuthorBlock, "author_name", "story_title", "created_at")
    reflection_reports = select_columns(
        ReflectionReport, "entry_id", "reason", "analysis", "created_at"
    )
    feedback = select_columns(Feedback, "topic", "message", "created_at")
    purchases = select_columns(StorePurchase, "store", "purchased_at", "expires_at")
    quotas = select_columns(QuotaCounter, "kind", "used_count", "resets_at")
    moderation_actions = select_columns(ModerationAction, "kind", "story_id", "created_at")
    return {
        "mapHearts": select_columns(MapHeart, "country", "added_at").filter_by(user_id=user_id),
        "rosesGiven": roses.filter_by(user_id=user_id),
        "rosesReceived": roses.join(Story).where(is_own_story),
        "careMessagesSent": care_messages.filter_by(from_user_id=user_id),
        "careMessagesReceived": care_messages.join(Story).where(is_own_story),
        "storyReports": story_reports.filter_by(reporter_id=user_id),
        "blockedAuthors": blocks.filter_by(user_id=user_id),
        "reflectionReports": reflection_reports.join(RecordRow).filter_by(user_id=user_id),
        "feedback": feedback.filter_by(user_id=user_id),
        "purchases": purchases.filter_by(user_id=user_id),
        "dailyLimits": quotas.filter_by(user_id=user_id),
        "moderationActions": moderation_actions.filter_by(moderator_id=user_id),
    }


async def build_account_export(session: AsyncSession, *, user: User) -> AccountExport:
    stories = await session.exec(
        select(Story).filter_by(author_id=user.id).order_by(col(Story.created_at))
    )
    return AccountExport(
        profile=ExportedProfile.model_validate(user),
        stories=[ExportedStory.model_validate(story) for story in stories],
        activity={
            section_name: [
                dict(row) for row in (await execute_statement(session, query)).mappings()
            ]
            for section_name, query in build_activity_queries(user.id).items()
        },
    )
