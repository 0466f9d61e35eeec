from typing import Literal

from app.services.coach.evidence import Evidence, count_evidence
from app.services.coach.knowledge import Knowledge

# "neutral" ("why?") is on topic only with a stroke or an earlier question.
Topic = Literal["calligraphy", "neutral", "other"]

# Evidence for calligraphy per occurrence, adjusted from a logistic regression.
WEIGHTS = Evidence(
    specific=3,
    related=1,
    everyday=-1.5,
    unrelated=-3.5,
    cooccurring=1.5,
    other_subject=-2.5,
    isolated=-0.5,
    unknown=-0.5,
    exclusive=1,
    pair=1.5,
    inquiry=-1,
    core_only=3.5,
    description=1.5,
)
# A higher value starts to redirect short, basic questions about calligraphy.
MIN_SCORE = 1.5


def classify_stems(stems: list[str], knowledge: Knowledge) -> Topic:
    evidence = count_evidence(stems, knowledge)
    score = sum(weight * count for weight, count in zip(WEIGHTS, evidence, strict=True))
    has_support = evidence.specific or evidence.related or evidence.cooccurring
    if has_support and score >= MIN_SCORE:
        return "calligraphy"
    has_objection = (
        evidence.everyday
        or evidence.unrelated
        or evidence.other_subject
        or evidence.isolated
    )
    return "other" if has_objection else "neutral"


def classify_topic(stems: list[str], knowledge: Knowledge) -> Topic:
    if knowledge.lexicon.override_cues.has_match(stems):
        return "other"
    # "My ovals look like jelly beans" is not a question about beans.
    if similes := knowledge.lexicon.simile_cues.find_matches(stems):
        subject = stems[: similes[0].indexes.start]
        if classify_stems(subject, knowledge) == "calligraphy":
            return "calligraphy"
    return classify_stems(stems, knowledge)
