from fastapi import APIRouter

from mossrose.accounts.dependencies import CurrentUser
from mossrose.core.dependencies import SessionDep
from mossrose.export.schemas import AccountExport
from mossrose.export.service import build_account_export

router = APIRouter(tags=["accounts"])


@router.get("/me/export")
async def export_account(user: CurrentUser, session: SessionDep) -> AccountExport:
    """Return all of the caller's data except the records, which `GET /changes` returns."""
    return await build_account_export(session, user=user)
