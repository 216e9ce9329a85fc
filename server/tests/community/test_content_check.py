import pytest

from mossrose.community.content_check import check_content
from mossrose.community.errors import RefusedContentError

REFUSED_TEXTS_BY_CODE = {
    "contains_phone_number": [
        "call 555-0134",
        "(415) 555-2671",
        "415.555.2671",
        "415 555 2019",
        "415\u2013555\u20132671",
        "+44 7700 900123",
        "07700900123",
        "07700   900 123",
        "06 12 34 56 78",
        "06.12.34.56.78",
        "\uff10\uff17\uff17\uff10\uff10900123",
        "text me:4155552671.",
        "415/555/2671",
        "415_555_2671",
        "415 . 555 . 2671",
        "(415) 550-1230",
        "555 555 5555",
        "4 1 5 5 5 5 2 6 7 1",
        "four one five, five five five, two six seven one",
    ],
    "contains_email_address": [
        "jo@example.com",
        "Jo.Smith+x@Example.ME",
        "jo (at) example (dot) org",
        "jo at gmail dot com",
        "jo@gmail",
        "jo @ gmail",
        "jo(at)hotmail",
        "jo at proton.me",
    ],
    "contains_link": [
        "https://example.test/a",
        "WWW.example.me",
        "see example.com.",
        "example.co.uk",
        "example[.]net",
        "bit.ly/abc",
        "t.me/someone",
        "gofund.me/abc",
        "twitch.tv/jo",
        "beacons.ai/jo",
        "example dot com",
        "example . com",
        "example.c\u200bom",
    ],
    "contains_slur": [
        "you FAGGOT",
        "f4gg0ts",
        "what a rétard",
        "stupid_tranny",
        "retarrrrd",
        "f*ggot",
        "such a f a g g o t",
        "left me for a fag",
    ],
}

ACCEPTED_TEXTS = [
    "We met on 12/03/2019 and it ended on 2026-11-04.",
    "On 04.11.2026 at 23:45 they left.",
    "2026-03-12 09:30",
    "12.03.19 - 04.11.26",
    "08 01 2027",
    "Together 2015-2023 (2922 days).",
    "2019 2020 2021 2022, all gone",
    "In 2024 365 days felt like one.",
    "I lay awake 01.30-04.45, and worked 0900-1730.",
    "They owe me $1250-1750, maybe 10000000.",
    "1 000 000 reasons, 525,600 minutes",
    "I count 1 2 3 4 5 6 7 8 9 10 and breathe 4-7-8.",
    "I called 116 123 and then 988.",
    "I said sorry 99999999999 times and I am 99.999999% sure.",
    "Rent was 1250-1750. I went 150 145 140 135 lbs.",
    "I keep seeing 11:11 and 111 222 333 444.",
    "one two three four, one two three four, one two three four",
    "5 4 3 2 1 5 4 3 2 1",
    "I breathe 4-7-8, 4-7-8, 4-7-8.",
    "ok.so anyway",
    "It is over.it really is.to be honest...me too.love hurts",
    "It was fine.co-parenting is hard.come on",
    "He/she/they, e.g. at 2 a.m.",
    "We met @ the pub, dinner@7.then home",
    "We worked at a dot com.",
    "I grew up in Scunthorpe, near Penistone.",
    "We saw raccoons in Pakistan and ate spicy food in Niger.",
    "They sniggered at my fire retardant pyjamas.",
    "A chink of light. They kept the Maine Coon.",
    "A chink of hope, and chinks in their emotional armour.",
    "I went out for a fag and deleted 5pics.",
    "This is fucking shit and they are a bastard.",
    "What a f*****g c**t.",
]


def get_error_code(text):
    try:
        check_content(text, field_name="body")
    except RefusedContentError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    ("expected_code", "text"),
    [(code, text) for code, texts in REFUSED_TEXTS_BY_CODE.items() for text in texts],
)
def test_text_is_refused_with_the_code_of_its_content(expected_code, text):
    assert get_error_code(text) == expected_code


@pytest.mark.parametrize("text", ACCEPTED_TEXTS)
def test_text_without_refused_content_is_accepted(text):
    assert get_error_code(text) is None
