from datetime import datetime

from tests.support.play_store import PURCHASE_TOKEN


async def put_apple_proof(user, proof, **fields):
    body = {"store": "app-store", "proof": proof, **fields}
    return await user.client.put("/me/subscription", json=body)


async def put_play_proof(user, proof=PURCHASE_TOKEN):
    return await user.client.put("/me/subscription", json={"store": "play-store", "proof": proof})


async def get_entitlement(user):
    """Return `(isSubscriber, subscriptionExpiresAt)` from the user's profile."""
    profile = (await user.client.get("/me")).json()
    expires_at = profile["subscriptionExpiresAt"]
    return profile["isSubscriber"], expires_at and datetime.fromisoformat(expires_at)
