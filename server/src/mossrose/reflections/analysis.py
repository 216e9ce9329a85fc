"""Requests an analysis from the language model and keeps the findings that the text supports."""

from collections.abc import Sequence

from mossrose.language_model.client import LanguageModel
from mossrose.reflections.prompt import REFLECTION_PROMPT, Finding, LabelT, ReflectionReply
from mossrose.reflections.quotes import QuoteSource
from mossrose.reflections.schemas import ReflectionAnalysis, ReflectionQuote

SUPPORT_OPENING = "Your safety matters most, and you deserve support from a real person."
SUPPORT_NEXT_STEP = "Reach a support line or someone you trust, and tell them one line of this."


def verify_findings(
    findings: list[Finding[LabelT]], *, sources: Sequence[QuoteSource]
) -> dict[LabelT, str]:
    """Return the first quote of each label that occurs in one of `sources`."""
    quotes_by_label: dict[LabelT, str] = {}
    for finding in findings:
        for source in sources:
            if quote := source.find_quote(finding.quote):
                quotes_by_label.setdefault(finding.label, quote)
    return quotes_by_label


def verify_reply(reply: ReflectionReply, *, sources: Sequence[QuoteSource]) -> ReflectionAnalysis:
    defenses = verify_findings(reply.defenses, sources=sources)
    anxiety_signals = verify_findings(reply.anxiety_signals, sources=sources)
    strengths = verify_findings(reply.strengths, sources=sources)
    return ReflectionAnalysis(
        summary=reply.summary.strip(),
        emotions=reply.emotions,
        defenses=list(defenses),
        anxiety_signals=list(anxiety_signals),
        strengths=list(strengths),
        quotes=[
            ReflectionQuote(label=label, text=text)
            for label, text in (defenses | anxiety_signals | strengths).items()
        ],
        next_step=reply.next_step.strip(),
    )


async def analyze_entry(
    language_model: LanguageModel, *, text: str, transcript: str | None = None
) -> ReflectionAnalysis:
    """Send `text`, and `transcript` unless `text` contains it. Nothing else reaches the model."""
    user_fields = {"text": text}
    sources = [QuoteSource(text)]
    if transcript and sources[0].find_quote(transcript) is None:
        user_fields["transcript"] = transcript
        sources.append(QuoteSource(transcript))
    reply = await language_model.generate_reply(REFLECTION_PROMPT, user_fields=user_fields)
    return verify_reply(reply, sources=sources)


def prioritize_support(analysis: ReflectionAnalysis) -> ReflectionAnalysis:
    """Apply to a flagged entry. The model never receives the flag and can miss the danger."""
    return analysis.model_copy(
        update={"summary": f"{SUPPORT_OPENING} {analysis.summary}", "next_step": SUPPORT_NEXT_STEP}
    )
