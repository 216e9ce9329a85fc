import sys
from collections.abc import Sequence
from functools import partial
from uuid import UUID

import typer
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import Role, User
from mossrose.core.resources import Resources, run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.moderation.service import lift_all_suspensions

cli = typer.Typer()


async def get_user_or_exit(session: AsyncSession, *, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        typer.echo(f"No user has the id {user_id}.", err=True)
        raise typer.Exit(code=1)
    return user


async def set_role(resources: Resources, *, user_id: UUID, role: Role) -> None:
    async with resources.session_factory.begin() as session:
        user = await get_user_or_exit(session, user_id=user_id)
        user.role = role
    typer.echo(f"User {user_id} has the role {role}.")


async def enable_posting(resources: Resources, *, user_id: UUID) -> None:
    async with resources.session_factory.begin() as session:
        await lift_all_suspensions(session, user=await get_user_or_exit(session, user_id=user_id))
    typer.echo(f"User {user_id} can post.")


async def list_users(resources: Resources, *, display_name: str) -> Sequence[User]:
    query = select(User).where(
        func.lower(User.display_name) == func.lower(display_name.strip()),
        col(User.deleted_at).is_(None),
    )
    async with resources.session_factory() as session:
        return (await session.exec(query.order_by(col(User.created_at)))).all()


@cli.command()
def grant_moderator(user_id: UUID) -> None:
    """Give a user the moderator role. `find-users` prints user ids."""
    run_with_resources(
        initialize_process(), partial(set_role, user_id=user_id, role=Role.MODERATOR)
    )


@cli.command()
def revoke_moderator(user_id: UUID) -> None:
    """Remove a user's moderator role."""
    run_with_resources(initialize_process(), partial(set_role, user_id=user_id, role=Role.USER))


@cli.command()
def lift_suspension(user_id: UUID) -> None:
    """Let a suspended user post stories again."""
    run_with_resources(initialize_process(), partial(enable_posting, user_id=user_id))


@cli.command()
def find_users(display_name: str) -> None:
    """Print the id, role and creation time of each user with this display name."""
    users = run_with_resources(initialize_process(), partial(list_users, display_name=display_name))
    if not users:
        sys.exit(f'No user has the display name "{display_name}".')
    for user in users:
        typer.echo(f"{user.id}  {user.role}  {user.created_at.isoformat(timespec='seconds')}")
