"""The public web pages that the app stores require, and the contact address."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from mossrose.core.dependencies import SettingsDep
from mossrose.pages import deletion
from mossrose.pages.rendering import LEGAL_DOCUMENTS, render_page
from mossrose.pages.schemas import ContactDetails

router = APIRouter(tags=["pages"])
router.include_router(deletion.router)


@router.get("/contact")
async def get_contact_details(settings: SettingsDep) -> ContactDetails:
    return ContactDetails(email=settings.contact_email)


@router.get("/privacy", include_in_schema=False)
async def get_privacy_page(settings: SettingsDep) -> HTMLResponse:
    return render_page(settings, "document.html", document=LEGAL_DOCUMENTS["privacy"])


@router.get("/terms", include_in_schema=False)
async def get_terms_page(settings: SettingsDep) -> HTMLResponse:
    return render_page(settings, "document.html", document=LEGAL_DOCUMENTS["terms"])
