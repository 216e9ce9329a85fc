from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.community.stories import hide_user_stories
from mossrose.core.clock import get_current_time
from mossrose.core.dependencies import SessionDep
from mossrose.deletion.tasks import purge_deleted_accounts
from mossrose.heart_map.service import remove_heart
from mossrose.jobs.dependencies import TaskDispatcher, TaskDispatcherDep
from mossrose.realtime.publishing import EventPublisher, EventPublisherDep


@dataclass(frozen=True)
class AccountDeleter:
    session: AsyncSession
    dispatcher: TaskDispatcher
    publisher: EventPublisher

    async def delete_account(self, user: User) -> None:
        """Revoke all access and remove public content in the request's transaction.

        The rows and files are purged after the commit.
        """
        await self.session.refresh(user, with_for_update=True)
        user.auth_id = None
        user.token_version += 1
        user.deleted_at = get_current_time()
        await hide_user_stories(self.session, user_id=user.id)
        await remove_heart(self.session, publisher=self.publisher, user_id=user.id)
        self.publisher.close_sockets_after_commit(user.id)
        self.dispatcher.enqueue_task(purge_deleted_accounts)


async def create_account_deleter(
    session: SessionDep, dispatcher: TaskDispatcherDep, publisher: EventPublisherDep
) -> AccountDeleter:
    return AccountDeleter(session, dispatcher, publisher)


AccountDeleterDep = Annotated[AccountDeleter, Depends(create_account_deleter)]
