from dev.app import router
from dev.demo.accounts import read_credential
from dev.demo.loader import load_demo_data
from mossrose.sync.models import RecordRow
from tests.support.clients import count_rows, create_client, get_error, post_session


async def test_each_test_login_has_its_role_and_subscription(client, resources):
    await load_demo_data(resources)

    privileges = {}
    for name in ("free", "subscriber", "moderator"):
        response = await post_session(client, credential=read_credential(name), birthYear=None)
        profile = response.json()["user"]
        privileges[name] = (profile["role"], profile["isSubscriber"])

    assert privileges == {
        "free": ("user", False),
        "subscriber": ("user", True),
        "moderator": ("moderator", False),
    }


async def test_demo_data_loads_once(resources):
    await load_demo_data(resources)
    record_count = await count_rows(resources, RecordRow)

    await load_demo_data(resources)

    assert await count_rows(resources, RecordRow) == record_count > 0


async def test_dev_route_issues_an_expired_token(app, user):
    app.include_router(router)

    token = (await user.client.post("/dev/expired-token")).json()["token"]

    assert get_error(await create_client(app, token).get("/me")) == (401, "invalid_token")


async def test_production_app_has_no_dev_route(user):
    assert get_error(await user.client.post("/dev/expired-token")) == (404, "not_found")
