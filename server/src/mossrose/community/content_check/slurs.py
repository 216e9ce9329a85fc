"""Detects English slurs in normalized text. Only whole words match, and swearing does not."""

import re

SLURS = (
    "beaner", "chink", "coon", "darkie", "dyke", "fag", "faggot", "gook", "gyppo", "jigaboo",
    "kike", "ladyboy", "mongoloid", "nigga", "nigger", "paki", "pikey", "poofter", "raghead",
    "retard", "retarded", "shemale", "spic", "towelhead", "trannie", "tranny", "wetback", "wog",
    "zipperhead",
)  # fmt: skip
SUBSTITUTES_BY_LETTER = {"a": "4@", "e": "3", "i": "1!", "o": "0", "s": "5$"}
HARMLESS_PHRASE_PATTERN = re.compile(
    r"chinks? (?:of \w*light|in \w+ (?:armou?r|curtains?|blinds?|wall))"
    r"|maine coon|spic[ -](?:and|n|&)[ -]span|van dyke|offa.s dyke"
    r"|fag (?:break|end|packet)|(?:pack|packet) of fags|(?:for|had|having|lit|smok\w+) a fag\b"
)


def build_word_pattern(word: str) -> str:
    return "".join(f"[{letter}{SUBSTITUTES_BY_LETTER.get(letter, '')}]" for letter in word)


SLUR_PATTERN = re.compile(
    rf"(?<![a-z])(?:{'|'.join(map(build_word_pattern, SLURS))})[sz]?(?![a-z])"
)


def contains_slur(text: str) -> bool:
    return SLUR_PATTERN.search(HARMLESS_PHRASE_PATTERN.sub(" ", text)) is not None
