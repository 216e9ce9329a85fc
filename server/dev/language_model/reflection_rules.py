"""Stand-in rules for the reflection prompt: keyword patterns and prepared sentences."""

import re
import tomllib
import zlib
from pathlib import Path

from dev.language_model.risk_rules import build_risk_reply
from mossrose.language_model.prompts import UserFields
from mossrose.reflections.prompt import MAX_QUOTE_LENGTH, ReflectionReply

MAX_EMOTION_COUNT = 3
# The number of words kept on each side of a match in a long clause.
QUOTE_CONTEXT_WORD_COUNT = 14

CLAUSE_SEPARATOR = re.compile(
    r"[.!?;,\u2026]+[\"\u201d]?(?:\s(?:and\s)?(?:then\s)?|$)|\n|\s(?:and|then)\s(?=(?:i|my)\b)",
    re.IGNORECASE,
)
QUOTATION_MARK = re.compile(r"['\"\u2018\u2019\u201c\u201d]")
TERM_REFERENCE = re.compile(r"<(\w+)>")

ListsByLabel = dict[str, list[str]]


def load_tables(file_name: str) -> dict[str, ListsByLabel]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


PATTERNS = load_tables("reflection_patterns.toml")
TERMS = PATTERNS.pop("terms")
WORDING = load_tables("reflection_wording.toml")


def expand_patterns(patterns: list[str]) -> str:
    """Join `patterns` as alternatives, with each `<name>` replaced by the patterns of that term."""
    alternatives = f"(?:{'|'.join(patterns)})"
    return TERM_REFERENCE.sub(lambda match: expand_patterns(TERMS[match[1]]), alternatives)


def compile_patterns(patterns: list[str]) -> re.Pattern[str]:
    return re.compile(rf"\b{expand_patterns(patterns)}\b")


REGEXES = {
    group: {label: compile_patterns(patterns) for label, patterns in patterns_by_label.items()}
    for group, patterns_by_label in PATTERNS.items()
}
PREFIX_REGEXES = REGEXES.pop("prefixes")


def is_match_excluded(prefix: str, *, group: str) -> bool:
    """Return whether the words before a match negate it or attribute it to another person."""
    if PREFIX_REGEXES["negated"].search(prefix):
        return not PREFIX_REGEXES["doubly_negated"].search(prefix)
    # Another person's action, as in "she lied", still shows the writer's emotion.
    return group != "emotions" and bool(PREFIX_REGEXES["third_person"].search(prefix))


def match_clause(words: list[str], *, group: str, label: str) -> str | None:
    """Return the words around the first match of `label` that is not excluded."""
    clause = QUOTATION_MARK.sub("", " ".join(words).lower())
    for match in REGEXES[group][label].finditer(clause):
        if not is_match_excluded(clause[: match.start()].rstrip(), group=group):
            start = max(clause.count(" ", 0, match.start()) - QUOTE_CONTEXT_WORD_COUNT, 0)
            end = clause.count(" ", 0, match.end()) + 1 + QUOTE_CONTEXT_WORD_COUNT
            return " ".join(words[start:end])[:MAX_QUOTE_LENGTH]
    return None


def find_quotes(text: str, *, group: str) -> dict[str, str]:
    """Return the first quote for each label of `group`, in the order of `text`."""
    quotes_by_label: dict[str, str] = {}
    for clause in CLAUSE_SEPARATOR.split(text):
        for label in REGEXES[group]:
            if quote := match_clause(clause.split(), group=group, label=label):
                quotes_by_label.setdefault(label, quote)
    return quotes_by_label


def select_topic(text: str, *, quotes_by_group: dict[str, dict[str, str]]) -> str:
    if build_risk_reply({"text": text}).category:
        return "danger"
    # It precedes the other defenses, because their next steps invite more thinking.
    if "overthinking" in quotes_by_group["defenses"]:
        return "overthinking"
    if labels := [*quotes_by_group["defenses"], *quotes_by_group["emotions"]]:
        return labels[0]
    if quotes_by_group["anxiety_signals"]:
        return "anxiety"
    return "strength" if quotes_by_group["strengths"] else "neutral"


def select_sentence(sentences: list[str], *, text: str) -> str:
    return sentences[zlib.crc32(text.encode()) % len(sentences)]


def build_reflection_reply(user_fields: UserFields) -> ReflectionReply:
    text = "\n".join(filter(None, user_fields.values()))
    quotes_by_group = {group: find_quotes(text, group=group) for group in REGEXES}
    topic = select_topic(text, quotes_by_group=quotes_by_group)
    emotions = list(quotes_by_group.pop("emotions"))[:MAX_EMOTION_COUNT]

    summary = select_sentence(WORDING["summaries"][topic], text=text)
    if topic == "danger":
        quotes_by_group["defenses"] = {}
    elif strength := next(iter(quotes_by_group["strengths"]), None):
        summary += " " + select_sentence(WORDING["strength_notes"][strength], text=text)
    next_steps = WORDING["next_steps"].get(topic, WORDING["next_steps"]["neutral"])

    findings_by_group = {
        group: [{"label": label, "quote": quote} for label, quote in quotes.items()]
        for group, quotes in quotes_by_group.items()
    }
    return ReflectionReply.model_validate(
        {
            **findings_by_group,
            "emotions": emotions,
            "summary": summary,
            "next_step": select_sentence(next_steps, text=text),
        }
    )
