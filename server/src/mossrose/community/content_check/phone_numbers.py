"""Detects phone numbers in normalized text, and tells them from dates, times and amounts."""

import re
import string

MIN_DIGIT_COUNT = 8
COUNTING_PREFIX_LENGTH = 3

YEAR = r"(?:19|20)\d\d"
DAY_OR_MONTH = r"(?:0?[1-9]|[12]\d|3[01])"
HOUR = r"(?:[01]?\d|2[0-3])"

# These are never part of a phone number, so they end a run of digits.
DATE_OR_AMOUNT_PATTERN = re.compile(
    rf"\b{YEAR}[-./]{DAY_OR_MONTH}[-./]{DAY_OR_MONTH}\b"
    rf"|\b{DAY_OR_MONTH}[-./ ]{DAY_OR_MONTH}[-./ ]{YEAR}\b"
    rf"|\b{YEAR} ?- ?{YEAR}\b"
    r"|\b\d\d?(?:[:/]\d\d?)+\b"
    r"|[$€£¥₹] ?\d[\d.-]*"
    r"|\b\d[\d. -]{0,20}(?:%|(?:times|lbs|kg|steps|calories)\b)"
    r"|\b[1-9]\d\d?0 ?- ?[1-9]\d\d0\b"  # 1250-1750
    r"|\b(?:(\d)\1\1\b ?){3,}"  # 111 222 333
)
DIGIT_RUN_PATTERN = re.compile(r"\+?\d(?:(?:\.|[ ()-]{0,3})\d)+")
# A run that consists only of these is ordinary text, such as "2019 2020 2021".
ALLOWED_NUMBER_PATTERN = re.compile(
    r"(?<![\d.+])(?:"
    rf"{DAY_OR_MONTH}[-.]{DAY_OR_MONTH}[-.]\d\d(?!-\d\d-)"
    rf"|{HOUR}\.[0-5]\d"
    rf"|{HOUR}[03]0(?= ?- ?{HOUR}[03]0\b) ?- ?\d+"
    r"|[1-9]\d{0,2}(?:[ .]\d{3}){0,2}[ .]000"
    r"|[1-9]\d{0,2}00+"
    rf"|{YEAR}"
    r"|[1-9]\d?"
    r")(?![\d.])"
)
LOCAL_NUMBER_PATTERN = re.compile(r"\d{3}[-. ]?\d{4}")
NORTH_AMERICAN_NUMBER_PATTERN = re.compile(r"\b(?:\d{3}[-./_*•·) ]{1,3}){2}\d{4}\b")

DIGIT_NAMES = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
DIGIT_BY_NAME = dict(zip(DIGIT_NAMES, string.digits, strict=True))
SINGLE_DIGIT = rf"\b(?:\d|{'|'.join(DIGIT_NAMES)})\b"
SINGLE_DIGIT_RUN_PATTERN = re.compile(rf"(?:{SINGLE_DIGIT}[-, ]{{0,3}}){{{MIN_DIGIT_COUNT},}}")


def is_phone_number(digit_run: str) -> bool:
    digit_count = sum(map(str.isdigit, digit_run))
    if digit_count < MIN_DIGIT_COUNT and not LOCAL_NUMBER_PATTERN.fullmatch(digit_run):
        return False
    return any(map(str.isdigit, ALLOWED_NUMBER_PATTERN.sub("", digit_run)))


def is_digit_by_digit_number(single_digit_run: str) -> bool:
    """Distinguish a number written digit by digit from counting (5 4 3) and from a cycle."""
    tokens = re.findall(SINGLE_DIGIT, single_digit_run)
    digits = "".join(DIGIT_BY_NAME.get(token, token) for token in tokens)
    prefix = digits[:COUNTING_PREFIX_LENGTH]
    is_counting = prefix in string.digits or prefix[::-1] in string.digits
    is_cycle = re.fullmatch(r"(\d{1,4})\1+", digits) is not None
    return not (is_counting or is_cycle)


def contains_phone_number(text: str) -> bool:
    digit_runs = DIGIT_RUN_PATTERN.findall(DATE_OR_AMOUNT_PATTERN.sub("\n", text))
    return (
        NORTH_AMERICAN_NUMBER_PATTERN.search(text) is not None
        or any(map(is_phone_number, digit_runs))
        or any(map(is_digit_by_digit_number, SINGLE_DIGIT_RUN_PATTERN.findall(text)))
    )
