from typing import Literal

from mossrose.core.schemas import ApiModel


class Health(ApiModel):
    status: Literal["ok", "degraded"]
