from fastapi import APIRouter

from mossrose.accounts.dependencies import DetachedUser, limit_user_rate
from mossrose.accounts.schemas import Profile
from mossrose.core.dependencies import AdaptersDep, ResourcesDep
from mossrose.core.rate_limits import RateLimit
from mossrose.subscriptions.schemas import SubscriptionUpdate
from mossrose.subscriptions.service import bind_purchase

router = APIRouter(tags=["subscriptions"])


@router.put("/me/subscription", dependencies=[limit_user_rate(RateLimit.PURCHASE_PROOFS)])
async def update_subscription(
    body: SubscriptionUpdate, user: DetachedUser, adapters: AdaptersDep, resources: ResourcesDep
) -> Profile:
    """Verify the store's proof of purchase and store its expiry, which may be in the past."""
    verified = await adapters.purchase_verifiers[body.store].verify_proof(body.proof)
    async with resources.session_factory.begin() as session:
        updated_user = await bind_purchase(session, user_id=user.id, update=body, verified=verified)
        return Profile.model_validate(updated_user)
