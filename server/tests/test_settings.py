import re
from pathlib import Path

import pytest

from dev.environment import derive_secret
from mossrose.settings import ConfigurationError, Settings, load_settings

ENV_EXAMPLE_PATH = Path(__file__).parent.parent / ".env.example"


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET", "ENCRYPTION_KEYS"])
def test_missing_variable_is_named(environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigurationError, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "change-me"),
        ("JWT_SECRET", "please-change-me-before-you-deploy-it"),
        ("JWT_SECRET", "a" * 64),
        ("JWT_SECRET", "too-short-0123456789"),
        ("ENCRYPTION_KEYS", "change-me"),
        ("ENCRYPTION_KEYS", derive_secret("truncated")[:24]),
    ],
)
def test_weak_secret_is_named_without_its_value(environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as raised:
        load_settings()

    assert value not in str(raised.value)


def test_env_example_lists_every_setting():
    listed_names = re.findall(r"^(?:# )?([A-Z0-9_]+)=", ENV_EXAMPLE_PATH.read_text(), re.MULTILINE)

    assert set(listed_names) == {name.upper() for name in Settings.model_fields}
