"""Detects English slurs in normalized text. Only whole words match, and swearing does not."""

import re
from itertools import groupby

# The formatter is skipped because it would put each word on its own line.
SLURS = (
    "beaner", "chink", "coon", "darkie", "dyke", "fag", "faggot", "faggy", "fagot", "gook", "gyppo",
    "jigaboo", "kike", "ladyboy", "mongoloid", "nigga", "nigger", "paki", "pikey", "poofter",
    "raghead", "retard", "retarded", "sandnigger", "shemale", "spic", "towelhead", "trannie",
    "tranny", "wetback", "wog", "zipperhead",
)  # fmt: skip
SUBSTITUTES_BY_LETTER = {"a": "4@", "e": "3", "i": "1!", "o": "0", "s": "$"}
ALLOWED_PHRASE_PATTERN = re.compile(
    r"chinks? (?:of\b|in (?:\w+ ){1,3}(?:armou?r|curtain|blind|wall|door|heart))"
    r"|maine[ -]coon|coon hound|spic[ -](?:and|n|&)[ -]span|(?:van|offa.s|devil.s|along the) dyke"
    r"|fag (?:break|end|packet)|(?:pack|packet|out) of fags"
    r"|(?:(?:out|outside|went) for|had|having|need|lit|smok\w+) a fag\b"
)


def build_letter_pattern(letter: str, count: int) -> str:
    pattern = f"[{letter}{SUBSTITUTES_BY_LETTER.get(letter, '')}]{{{count},}}+"
    # An asterisk replaces exactly one vowel, so that masked swearing (f*****g) does not match.
    return rf"(?:{pattern}|\*{{{count}}})" if letter in "aeiou" else pattern


def build_word_pattern(word: str) -> str:
    """Match `word` with repeated or substituted letters, or with a separator between letters."""
    letter_patterns = (
        build_letter_pattern(letter, len(list(run))) for letter, run in groupby(word)
    )
    return f"{''.join(letter_patterns)}|{'[-. ]'.join(word)}"


SLUR_PATTERN = re.compile(
    rf"(?<![a-z])(?:{'|'.join(map(build_word_pattern, SLURS))})[sz]?(?![a-z])"
)


def contains_slur(text: str) -> bool:
    return SLUR_PATTERN.search(ALLOWED_PHRASE_PATTERN.sub(" ", text)) is not None
