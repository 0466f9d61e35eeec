import re
from collections import Counter
from itertools import chain
from typing import Literal

from app.services.coach.knowledge import Knowledge

# "neutral" ("why?") is on topic only with a stroke or an earlier question.
Topic = Literal["calligraphy", "neutral", "other"]

# Evidence for calligraphy per occurrence, rounded from a logistic regression.
WEIGHTS = {
    "specific": 4,
    "related": 1,
    "unrelated": -6,
    # Each word after the first that occurs in the same answer as the others.
    "cooccurring": 1.5,
    # Each word that does not.
    "isolated": -0.5,
    # Added for an isolated word that the content does not contain at all.
    "unknown": -1.5,
    "complaint": 0.5,
}
# One related word and nothing against it.
MIN_SCORE = 1

DIGIT = re.compile("[0-9]")


def classify_stems(stems: list[str], knowledge: Knowledge) -> Topic:
    lexicon = knowledge.lexicon
    answer_ids_by_stem = knowledge.vocabulary.answer_ids_by_stem
    informative_stems = {
        stem
        for stem in set(stems) - lexicon.stop_stems - lexicon.neutral_stems
        if not DIGIT.search(stem)
    }
    counts_by_answer_id = Counter(
        chain(*(answer_ids_by_stem.get(stem, ()) for stem in informative_stems))
    )
    cooccurring_count = max(counts_by_answer_id.values(), default=0)
    isolated_count = len(informative_stems) - cooccurring_count
    unknown_count = sum(
        stem in informative_stems and stem not in answer_ids_by_stem
        for stem in lexicon.topic_words.remove_matches(stems)
    )
    matches = lexicon.topic_words.find_matches(stems)
    score = (
        sum(WEIGHTS[match.values[0]] for match in matches)
        + WEIGHTS["cooccurring"] * max(0, cooccurring_count - 1)
        + WEIGHTS["isolated"] * isolated_count
        + WEIGHTS["unknown"] * unknown_count
        + WEIGHTS["complaint"] * lexicon.complaint_cues.has_match(stems)
    )
    if score >= MIN_SCORE:
        return "calligraphy"
    return "neutral" if score >= 0 and isolated_count == 0 else "other"


def classify_topic(stems: list[str], knowledge: Knowledge) -> Topic:
    if knowledge.lexicon.override_cues.has_match(stems):
        return "other"
    # "My ovals look like jelly beans" is not a question about beans.
    if similes := knowledge.lexicon.simile_cues.find_matches(stems):
        subject = stems[: similes[0].indexes.start]
        if classify_stems(subject, knowledge) == "calligraphy":
            return "calligraphy"
    return classify_stems(stems, knowledge)
