import pytest


@pytest.mark.parametrize(
    "statement", ["never sold", "no tracking", "can decrypt your entries", "your own device backup"]
)
async def test_privacy_page_states_what_happens_to_data(client, statement):
    assert statement in (await client.get("/privacy")).text


@pytest.mark.settings(contact_email="care@mossrose.test")
@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])
async def test_page_links_to_the_configured_address(client, path):
    response = await client.get(path)

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert 'href="mailto:care@mossrose.test"' in response.text


@pytest.mark.settings(contact_email="care@mossrose.test")
async def test_contact_route_returns_the_configured_address(client):
    assert (await client.get("/contact")).json() == {"email": "care@mossrose.test"}
