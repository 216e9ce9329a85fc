import sys
from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

import typer
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import Role, User
from mossrose.core.resources import Resources, run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.moderation.service import lift_all_suspensions

cli = typer.Typer()


def update_user(
    user_id: UUID, apply_update: Callable[[AsyncSession, User], Awaitable[None]]
) -> None:
    async def run_update(resources: Resources) -> bool:
        async with resources.session_factory.begin() as session:
            user = await session.get(User, user_id)
            if user is None or user.deleted_at is not None:
                return False
            await apply_update(session, user)
            return True

    if not run_with_resources(initialize_process(), run_update):
        sys.exit(f"No user has the id {user_id}.")


def set_role(user_id: UUID, role: Role) -> None:
    async def assign_role(_session: AsyncSession, user: User) -> None:
        user.role = role

    update_user(user_id, assign_role)
    typer.echo(f"User {user_id} has the role {role}.")


@cli.command()
def grant_moderator(user_id: UUID) -> None:
    """Give a user the moderator role. `find-users` prints user ids."""
    set_role(user_id, Role.MODERATOR)


@cli.command()
def revoke_moderator(user_id: UUID) -> None:
    """Remove a user's moderator role."""
    set_role(user_id, Role.USER)


@cli.command()
def lift_suspension(user_id: UUID) -> None:
    """Let a suspended user post stories again."""
    update_user(user_id, lift_all_suspensions)
    typer.echo(f"User {user_id} can post.")


@cli.command()
def find_users(display_name: str) -> None:
    """Print the id, role and creation time of each user with this display name."""

    async def list_users(resources: Resources) -> Sequence[User]:
        query = select(User).where(
            func.lower(User.display_name) == func.lower(display_name.strip()),
            col(User.deleted_at).is_(None),
        )
        async with resources.session_factory() as session:
            return (await session.exec(query.order_by(col(User.created_at)))).all()

    users = run_with_resources(initialize_process(), list_users)
    if not users:
        sys.exit(f'No user has the display name "{display_name}".')
    for user in users:
        typer.echo(f"{user.id}  {user.role}  {user.created_at.isoformat(timespec='seconds')}")
