"""Detects phone numbers in normalized text, and tells them from dates, times and amounts."""

import re

MIN_DIGIT_COUNT = 8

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
)
DIGIT_RUN_PATTERN = re.compile(r"\+?\d(?:(?:\.|[ ()-]{0,3})\d)+")
# A run that consists only of these is ordinary text, such as "2019 2020 2021".
ORDINARY_NUMBER_PATTERN = re.compile(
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


def is_phone_number(digit_run: str) -> bool:
    digit_count = sum(map(str.isdigit, digit_run))
    if digit_count < MIN_DIGIT_COUNT and not LOCAL_NUMBER_PATTERN.fullmatch(digit_run):
        return False
    return any(map(str.isdigit, ORDINARY_NUMBER_PATTERN.sub("", digit_run)))


def contains_phone_number(text: str) -> bool:
    digit_runs = DIGIT_RUN_PATTERN.findall(DATE_OR_AMOUNT_PATTERN.sub("\n", text))
    return any(map(is_phone_number, digit_runs))
