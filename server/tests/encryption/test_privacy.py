import pytest
from sqlalchemy import LargeBinary, literal, select, text, type_coerce
from sqlalchemy.exc import DBAPIError

from mossrose.core.database import load_metadata
from mossrose.encryption.columns import EncryptedText
from tests.support.records import create_record

PRIVATE_TEXT = "private-marker-7f3a"


def dump_database(sync_engine):
    with sync_engine.connect() as connection:
        queries = [select(text("*")).select_from(table) for table in load_metadata().sorted_tables]
        return repr([tuple(row) for query in queries for row in connection.execute(query)])


@pytest.mark.parametrize(
    ("path", "content"),
    [
        ("/entries", {"text": PRIVATE_TEXT, "transcript": PRIVATE_TEXT, "tags": ["self-blame"]}),
        ("/check-ins", {"note": PRIVATE_TEXT, "tags": ["self-blame"]}),
        ("/buried-items", {"label": PRIVATE_TEXT}),
        ("/no-contact-plans", {"reasons": [PRIVATE_TEXT]}),
    ],
)
async def test_database_holds_no_plaintext(user, sync_engine, path, content):
    record = await create_record(user, path, **content)

    dump = dump_database(sync_engine)

    assert record["id"] in dump
    assert PRIVATE_TEXT not in dump
    assert "self-blame" not in dump


async def test_text_column_type_stores_ciphertext_and_returns_text(resources):
    value = literal(PRIVATE_TEXT, EncryptedText)
    stored_value = type_coerce(select(value).scalar_subquery(), LargeBinary)

    async with resources.session_factory() as session:
        plaintext, ciphertext = (await session.exec(select(value, stored_value))).one()

    assert plaintext == PRIVATE_TEXT
    assert resources.key_ring.decrypt_bytes(ciphertext) == PRIVATE_TEXT.encode()


async def test_database_error_omits_the_parameters(resources):
    async with resources.session_factory() as session:
        with pytest.raises(DBAPIError) as raised:
            await session.scalar(text("SELECT :text FROM missing_table"), {"text": PRIVATE_TEXT})

    assert PRIVATE_TEXT not in str(raised.value)
