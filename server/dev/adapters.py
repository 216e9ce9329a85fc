"""The adapters that the development API and worker share."""

from dataclasses import replace

from dev.purchase_verifier import FAKE_PURCHASE_VERIFIERS
from mossrose.adapters import Adapters, create_adapters
from mossrose.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    return replace(create_adapters(settings), purchase_verifiers=FAKE_PURCHASE_VERIFIERS)
