import asyncio

import pytest

from tests.support.app_store import get_time, get_time_ms
from tests.support.clients import get_error, purge_users, update_user
from tests.support.subscriptions import get_entitlement, put_apple_proof


@pytest.fixture
async def bound_proof(other_user, chain):
    """A proof whose purchase `other_user` holds."""
    proof = chain.sign_transaction()
    (await put_apple_proof(other_user, proof)).raise_for_status()
    return proof


async def test_purchase_does_not_move_without_restore(user, other_user, bound_proof):
    response = await put_apple_proof(user, bound_proof)

    assert get_error(response) == (409, "purchase_in_use")
    assert await get_entitlement(other_user) == (True, get_time(20))


async def test_restore_moves_the_purchase(user, other_user, bound_proof):
    await put_apple_proof(user, bound_proof, isRestore=True)

    assert await get_entitlement(user) == (True, get_time(20))
    assert await get_entitlement(other_user) == (False, None)


async def test_deleted_account_does_not_hold_its_purchase(user, other_user, bound_proof, resources):
    await update_user(resources, other_user, deleted_at=get_time(0), auth_id=None)

    await put_apple_proof(user, bound_proof)

    assert await get_entitlement(user) == (True, get_time(20))


async def test_purged_account_does_not_hold_its_purchase(user, other_user, bound_proof, resources):
    await purge_users(resources, other_user)

    await put_apple_proof(user, bound_proof)

    assert await get_entitlement(user) == (True, get_time(20))


@pytest.mark.parametrize("is_restore", [False, True])
async def test_concurrent_requests_leave_one_subscriber(user, other_user, chain, is_restore):
    proof = chain.sign_transaction()
    users = [user, other_user]

    await asyncio.gather(
        *(put_apple_proof(caller, proof, isRestore=is_restore) for caller in users * 4)
    )

    entitlements = {await get_entitlement(caller) for caller in users}
    assert entitlements == {(True, get_time(20)), (False, None)}


async def test_expired_purchase_does_not_end_another_purchase(user, chain):
    await put_apple_proof(user, chain.sign_transaction())

    await put_apple_proof(
        user, chain.sign_transaction(originalTransactionId="2", expiresDate=get_time_ms(-1))
    )

    assert await get_entitlement(user) == (True, get_time(20))


async def test_invalid_proof_keeps_the_subscription(user, chain):
    await put_apple_proof(user, chain.sign_transaction())

    await put_apple_proof(user, "a.b.c")

    assert await get_entitlement(user) == (True, get_time(20))
