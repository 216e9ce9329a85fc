import json
from http import HTTPStatus
from importlib.resources import files

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from mossrose.settings import Settings

# `npm run generate:api` copies this file into the app.
LEGAL_DOCUMENTS = json.loads(files("mossrose.pages").joinpath("legal.json").read_bytes())

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

templates = Environment(
    loader=PackageLoader("mossrose.pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(
    settings: Settings, template_name: str, *, status: HTTPStatus = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    template = templates.get_template(template_name)
    return HTMLResponse(
        template.render(contact_email=settings.contact_email, **context),
        status_code=status,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )
