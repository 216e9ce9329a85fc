from dataclasses import asdict
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.core.database import insert_if_absent
from mossrose.subscriptions.errors import PurchaseInUseError
from mossrose.subscriptions.models import StorePurchase
from mossrose.subscriptions.schemas import SubscriptionUpdate
from mossrose.subscriptions.verification import Store, VerifiedPurchase


async def bind_purchase(
    session: AsyncSession, *, user_id: UUID, update: SubscriptionUpdate, verified: VerifiedPurchase
) -> User:
    """Bind `verified` to `user_id` and return that user with the resulting entitlement.

    A purchase leaves another account only with `update.is_restore`, or if that one is deleted.
    """
    row = StorePurchase(user_id=user_id, store=update.store, proof=update.proof, **asdict(verified))
    # The loop repeats only if the purge of a deleted holder removes the row between statements.
    while (
        purchase := await lock_purchase(session, store=row.store, purchase_id=row.purchase_id)
    ) is None:
        await insert_if_absent(session, row)

    users = await lock_users(session, user_ids={user_id, purchase.user_id})
    if users[user_id].deleted_at is not None:
        raise InvalidTokenError
    holder = users[purchase.user_id]
    if holder.id != user_id and holder.deleted_at is None and not update.is_restore:
        raise PurchaseInUseError

    purchase.user_id = user_id
    apply_newer_verification(purchase, verified)
    for user in users.values():
        await update_entitlement(session, user=user)
    return users[user_id]


async def refresh_purchase(
    session: AsyncSession, *, store: Store, verified: VerifiedPurchase
) -> None:
    """Apply `verified` to the account that holds the purchase, if one still does."""
    purchase = await lock_purchase(session, store=store, purchase_id=verified.purchase_id)
    if purchase is None:
        return
    users = await lock_users(session, user_ids={purchase.user_id})
    apply_newer_verification(purchase, verified)
    await update_entitlement(session, user=users[purchase.user_id])


async def lock_purchase(
    session: AsyncSession, *, store: Store, purchase_id: str
) -> StorePurchase | None:
    query = select(StorePurchase).filter_by(store=store, purchase_id=purchase_id)
    return (await session.exec(query.with_for_update())).one_or_none()


async def lock_users(session: AsyncSession, *, user_ids: set[UUID]) -> dict[UUID, User]:
    # A fixed lock order prevents a deadlock between two opposite transfers.
    query = select(User).where(col(User.id).in_(user_ids)).order_by(col(User.id))
    return {user.id: user for user in await session.exec(query.with_for_update(key_share=True))}


def apply_newer_verification(purchase: StorePurchase, verified: VerifiedPurchase) -> None:
    """Ignore an older proof, which would otherwise undo a renewal or a revocation."""
    if (verified.purchased_at, verified.issued_at) >= (purchase.purchased_at, purchase.issued_at):
        purchase.sqlmodel_update(asdict(verified))


async def update_entitlement(session: AsyncSession, *, user: User) -> None:
    user.subscription_expires_at = await session.scalar(
        select(func.max(StorePurchase.expires_at)).where(StorePurchase.user_id == user.id)
    )
