import pytest
from typer.testing import CliRunner

from dev.__main__ import cli
from tests.support.sockets import reserve_refusing_port


@pytest.fixture
def refusing_port():
    with reserve_refusing_port() as port:
        yield port


def test_reset_refuses_a_database_without_test_in_its_name(refusing_port):
    database_url = f"postgresql://127.0.0.1:{refusing_port}/mossrose"

    result = CliRunner().invoke(cli, ["--reset"], env={"DATABASE_URL": database_url})

    assert result.exit_code == 1
    assert '--reset requires a database whose name contains "test"' in result.output


@pytest.mark.parametrize(
    ("variable", "scheme", "service"),
    [("DATABASE_URL", "postgresql", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
def test_unreachable_service_is_named(environment, refusing_port, variable, scheme, service):
    url = f"{scheme}://127.0.0.1:{refusing_port}/0"

    result = CliRunner().invoke(cli, env={variable: url})

    assert result.exit_code == 1
    assert f"Cannot reach {service} at {url}. Start it or set {variable}." in result.output
