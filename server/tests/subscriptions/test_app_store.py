from datetime import UTC, datetime
from pathlib import Path

import jwt
import pytest

from mossrose.subscriptions.app_store import JwsHeader
from mossrose.subscriptions.errors import InvalidProofError
from mossrose.subscriptions.verification import Store
from mossrose.subscriptions.verifiers import create_purchase_verifiers
from tests.support.app_store import SigningChain, get_time, get_time_ms
from tests.support.clients import get_error
from tests.support.subscriptions import get_entitlement, put_apple_proof

INVALID_PROOF = (422, "invalid_proof")
RENEWAL = {
    "purchaseDate": get_time_ms(-1),
    "signedDate": get_time_ms(-1),
    "expiresDate": get_time_ms(50),
}
REVOCATION = {"revocationDate": get_time_ms(-2), "signedDate": get_time_ms(-2)}


@pytest.mark.parametrize("store_environment", ["Production", "Sandbox"])
async def test_valid_proof_subscribes_until_its_expiry(user, chain, store_environment):
    await put_apple_proof(user, chain.sign_transaction(environment=store_environment))

    assert await get_entitlement(user) == (True, get_time(20))


async def test_renewal_extends_the_expiry(user, chain):
    await put_apple_proof(user, chain.sign_transaction())

    await put_apple_proof(user, chain.sign_transaction(**RENEWAL))

    assert await get_entitlement(user) == (True, get_time(50))


@pytest.mark.parametrize("signed_day_offset", [-10, 0])
async def test_older_transaction_does_not_shorten_the_expiry(user, chain, signed_day_offset):
    await put_apple_proof(user, chain.sign_transaction(**RENEWAL))

    await put_apple_proof(user, chain.sign_transaction(signedDate=get_time_ms(signed_day_offset)))

    assert await get_entitlement(user) == (True, get_time(50))


async def test_expired_proof_records_a_lapse(user, chain):
    await put_apple_proof(user, chain.sign_transaction(expiresDate=get_time_ms(-1)))

    assert await get_entitlement(user) == (False, get_time(-1))


async def test_revocation_ends_the_subscription(user, chain):
    await put_apple_proof(user, chain.sign_transaction())

    await put_apple_proof(user, chain.sign_transaction(**REVOCATION))

    assert await get_entitlement(user) == (False, get_time(-2))


async def test_proof_signed_before_a_revocation_does_not_undo_it(user, chain):
    await put_apple_proof(user, chain.sign_transaction(**REVOCATION))

    await put_apple_proof(user, chain.sign_transaction())

    assert await get_entitlement(user) == (False, get_time(-2))


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"productId": "app.mossrose.other"},
        {"environment": "Xcode"},
        {"expiresDate": None},
    ],
)
async def test_transaction_for_anything_else_is_rejected(user, chain, overrides):
    response = await put_apple_proof(user, chain.sign_transaction(**overrides))

    assert get_error(response) == INVALID_PROOF


async def test_untrusted_root_is_rejected(user):
    response = await put_apple_proof(user, SigningChain().sign_transaction())

    assert get_error(response) == INVALID_PROOF


def test_production_verifier_accepts_apples_certificate_chain(settings):
    # Apple's public certificates, as the App Store sent them with every transaction in 2022.
    header_json = (Path(__file__).parent / "app_store_header.json").read_bytes()
    verifier = create_purchase_verifiers(settings)[Store.APP_STORE]

    public_key = verifier.verify_chain(
        JwsHeader.model_validate_json(header_json), signed_at=datetime(2022, 6, 1, tzinfo=UTC)
    )

    assert isinstance(public_key, jwt.Key)


async def test_root_presented_as_the_leaf_is_rejected(user, chain):
    response = await put_apple_proof(user, chain.sign_transaction(x5c=[chain.x5c[2]] * 3))

    assert get_error(response) == INVALID_PROOF


async def test_production_verifier_rejects_a_generated_root(settings, chain):
    verifier = create_purchase_verifiers(settings)[Store.APP_STORE]

    with pytest.raises(InvalidProofError):
        await verifier.verify_proof(chain.sign_transaction())


@pytest.mark.parametrize("untrusted_count", [0, 1, 2])
async def test_signer_that_does_not_chain_to_the_root_is_rejected(user, chain, untrusted_count):
    untrusted_chain = SigningChain()
    x5c = untrusted_chain.x5c[:untrusted_count] + chain.x5c[untrusted_count:]

    response = await put_apple_proof(user, untrusted_chain.sign_transaction(x5c=x5c))

    assert get_error(response) == INVALID_PROOF


@pytest.mark.parametrize(
    "chain", [SigningChain(leaf_oid=None), SigningChain(intermediate_oid=None)]
)
async def test_chain_without_an_app_store_marker_is_rejected(user, chain):
    assert get_error(await put_apple_proof(user, chain.sign_transaction())) == INVALID_PROOF


@pytest.mark.parametrize("chain", [SigningChain(leaf_expiry_day_offset=-5)])
@pytest.mark.parametrize(("signed_day_offset", "expected_status"), [(-6, 200), (-4, 422)])
async def test_leaf_must_be_valid_at_signing(user, chain, signed_day_offset, expected_status):
    proof = chain.sign_transaction(signedDate=get_time_ms(signed_day_offset))

    assert (await put_apple_proof(user, proof)).status_code == expected_status


async def test_unsigned_transaction_is_rejected(user, chain):
    payload = jwt.decode(chain.sign_transaction(), options={"verify_signature": False})

    response = await put_apple_proof(user, jwt.encode(payload, None, "none", {"x5c": chain.x5c}))

    assert get_error(response) == INVALID_PROOF


@pytest.mark.parametrize("x5c", [[], "text", ["AAAA"] * 3, ["é"] * 3, [1, 2, 3]])
async def test_malformed_certificate_list_is_rejected(user, chain, x5c):
    assert get_error(await put_apple_proof(user, chain.sign_transaction(x5c=x5c))) == INVALID_PROOF


@pytest.mark.parametrize("proof", ["active.1", "a.b.c", "e30.e30."])
async def test_text_that_is_not_a_transaction_is_rejected(user, proof):
    assert get_error(await put_apple_proof(user, proof)) == INVALID_PROOF
