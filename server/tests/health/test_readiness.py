async def test_server_with_postgresql_and_redis_is_ready(client):
    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
