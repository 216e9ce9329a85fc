import asyncio
from collections import Counter
from uuid import uuid4

import pytest
from sqlmodel import select

from mossrose.quotas.models import QuotaCounter
from tests.support.clients import get_error
from tests.support.reflections import list_reflections, post_reflection


async def get_used_count(resources):
    async with resources.session_factory() as session:
        return await session.scalar(select(QuotaCounter.used_count))


async def test_exactly_20_of_25_concurrent_requests_succeed(subscriber, entry, model_transport):
    # 20 calls can only meet here if none of them holds one of the pool's 4 connections.
    model_transport.before_reply = asyncio.Barrier(20).wait

    responses = await asyncio.gather(*(post_reflection(subscriber, entry) for _ in range(25)))

    assert Counter(map(get_error, responses)) == {(200, None): 20, (429, "daily_limit_reached"): 5}


@pytest.mark.parametrize(
    "mode",
    [
        "invalid",
        "refusing",
        pytest.param("slow", marks=pytest.mark.settings(language_model_timeout_sec=0.01)),
    ],
)
async def test_failed_request_costs_no_quota(resources, subscriber, entry, mode):
    response = await post_reflection(subscriber, entry, text=f"[model:{mode}]")

    assert get_error(response) == (503, "language_model_unavailable")
    assert await get_used_count(resources) == 0


async def test_repeated_id_returns_the_stored_reflection_at_no_cost(resources, subscriber, entry):
    reflection = (await post_reflection(subscriber, entry)).json()

    response = await post_reflection(subscriber, entry, id=reflection["id"])

    assert response.json() == reflection
    assert await get_used_count(resources) == 1


async def test_concurrent_requests_with_one_id_cost_one(
    resources, subscriber, entry, model_transport
):
    model_transport.before_reply = asyncio.Barrier(2).wait
    reflection_id = str(uuid4())

    first, second = await asyncio.gather(
        *(post_reflection(subscriber, entry, id=reflection_id) for _ in range(2))
    )

    assert first.json() == second.json()
    assert await get_used_count(resources) == 1


async def test_entry_deleted_during_the_request_costs_no_quota(
    resources, subscriber, entry, model_transport
):
    model_transport.before_reply = lambda: subscriber.client.delete(f"/entries/{entry['id']}")

    response = await post_reflection(subscriber, entry)

    assert get_error(response) == (410, "record_deleted")
    assert await list_reflections(subscriber) == []
    assert await get_used_count(resources) == 0
