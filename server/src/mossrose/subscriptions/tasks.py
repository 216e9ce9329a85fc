from datetime import timedelta

import structlog
from apscheduler.triggers.interval import IntervalTrigger
from sqlmodel import col, select, update

from mossrose.core.clock import get_current_time
from mossrose.core.resources import Resources
from mossrose.jobs.definitions import Job
from mossrose.subscriptions.errors import InvalidProofError, StoreUnavailableError
from mossrose.subscriptions.models import StorePurchase
from mossrose.subscriptions.service import refresh_purchase
from mossrose.subscriptions.verification import Store

MAX_VERIFICATION_AGE = timedelta(days=1)
MAX_PURCHASES_PER_RUN = 1000

logger = structlog.get_logger()


async def postpone_refresh(resources: Resources, purchase: StorePurchase) -> None:
    """Keep the entitlement, and query Play again after `MAX_VERIFICATION_AGE` unless it expired."""
    async with resources.session_factory.begin() as session:
        await session.exec(
            update(StorePurchase).filter_by(id=purchase.id).values(issued_at=get_current_time())
        )


async def refresh_play_purchases(resources: Resources) -> None:
    """Query Play about purchases that were active when last verified.

    Play Billing stops listing a revoked purchase on the phone, so the app cannot report it.
    """
    async with resources.session_factory() as session:
        query = select(StorePurchase).where(
            StorePurchase.store == Store.PLAY_STORE,
            StorePurchase.expires_at > StorePurchase.issued_at,
            StorePurchase.issued_at < get_current_time() - MAX_VERIFICATION_AGE,
        )
        query = query.order_by(col(StorePurchase.issued_at)).limit(MAX_PURCHASES_PER_RUN)
        purchases = (await session.exec(query)).all()

    verifier = resources.adapters.purchase_verifiers[Store.PLAY_STORE]
    for purchase in purchases:
        try:
            verified = await verifier.verify_proof(purchase.proof)
        except InvalidProofError:
            logger.warning("stored_proof_rejected", store_purchase_id=str(purchase.id))
            await postpone_refresh(resources, purchase)
            continue
        except StoreUnavailableError:
            return
        async with resources.session_factory.begin() as session:
            await refresh_purchase(session, store=Store.PLAY_STORE, verified=verified)


JOBS = [Job(refresh_play_purchases, IntervalTrigger(hours=1))]
