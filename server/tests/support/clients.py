"""HTTP clients that call the app in this process."""

import secrets
from dataclasses import dataclass
from uuid import UUID

from httpx import ASGITransport, AsyncClient
from sqlmodel import delete, func, select, update

from mossrose.accounts.models import User


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    credential: str
    token: str
    client: AsyncClient


def generate_credential():
    return secrets.token_hex(13).upper()


async def post_session(client, **overrides):
    body = {"credential": generate_credential(), "birthYear": 1990, "timeZone": "UTC"}
    return await client.post("/auth/session", json=body | overrides)


def create_client(app, token=None, **transport_options):
    return AsyncClient(
        transport=ASGITransport(app, **transport_options),
        base_url="http://testserver",
        headers={"Authorization": f"Bearer {token}"} if token else {},
    )


async def create_signed_in_user(app, **columns):
    """Create an account through the API, then set `columns` of its row, such as `role`."""
    credential = generate_credential()
    response = await post_session(create_client(app), credential=credential)
    session = response.raise_for_status().json()
    user = SignedInUser(
        id=UUID(session["user"]["id"]),
        credential=credential,
        token=session["token"],
        client=create_client(app, session["token"]),
    )
    if columns:
        await update_user(app.state.resources, user, **columns)
    return user


async def update_user(resources, user, **columns):
    async with resources.session_factory.begin() as session:
        await session.exec(update(User).where(User.id == user.id).values(**columns))


async def purge_users(resources, *users):
    async with resources.session_factory.begin() as session:
        await session.exec(delete(User).where(User.id.in_([user.id for user in users])))


def count_checked_out_connections(resources):
    return resources.session_factory.kw["bind"].pool.checkedout()


async def count_rows(resources, model):
    async with resources.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


def get_error(response):
    """Return the status and the error code, for comparison with a tuple."""
    return response.status_code, response.json().get("code")
