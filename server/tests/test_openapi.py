from pathlib import Path

from mossrose.app import create_api
from tests.support.commands import run_command

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


async def test_openapi_file_is_current():
    result = await run_command("openapi", "--check", str(OPENAPI_PATH))

    assert result.exit_code == 0, result.output


async def test_check_fails_for_an_outdated_file(tmp_path):
    outdated_path = tmp_path / "openapi.json"
    outdated_path.write_text("{}")

    assert (await run_command("openapi", "--check", str(outdated_path))).exit_code == 1


def test_schema_names_are_unique_and_not_split_into_input_and_output():
    schema_names = create_api().openapi()["components"]["schemas"]

    assert [name for name in schema_names if "-" in name or "__" in name] == []
