from fastapi import APIRouter, Depends

from mossrose.accounts.dependencies import limit_user_rate, require_ai_consent
from mossrose.core.dependencies import AdaptersDep
from mossrose.core.rate_limits import RateLimit
from mossrose.safety.schemas import RiskRequest, RiskResult
from mossrose.safety.service import classify_risk

router = APIRouter(tags=["safety"])


@router.post(
    "/risk", dependencies=[Depends(require_ai_consent), limit_user_rate(RateLimit.AI_CALLS)]
)
async def check_risk(body: RiskRequest, adapters: AdaptersDep) -> RiskResult:
    return await classify_risk(adapters.language_model, text=body.text)
