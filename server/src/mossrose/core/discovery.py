"""Finds the conventionally named modules of the feature packages."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import mossrose


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import every `mossrose.<package>.<module_name>` that exists, in alphabetical order."""
    qualified_names = sorted(
        f"mossrose.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(mossrose.__path__)
        if package.ispkg
    )
    return [import_module(name) for name in qualified_names if find_spec(name)]
