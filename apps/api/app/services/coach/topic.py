import math
import re
from collections import Counter
from itertools import chain

from app.services.coach.knowledge import Knowledge

# Evidence that one occurrence gives for the topic, rounded from a logistic regression.
WEIGHTS = {
    "specific": 3.5,
    "related": 1.0,
    "unrelated": -3.5,
    # Each word after the first that occurs in the same answer as the others.
    "cooccurring": 1.5,
    # Each word that does not.
    "isolated": -0.75,
    # Added for an isolated word that the content does not contain at all.
    "unknown": -0.75,
    "complaint": 0.75,
}
# A question on its own needs at least one related word.
MIN_SCORE = 1
# With an attached stroke or an earlier question, "why?" is on topic too.
MIN_SCORE_WITH_CONTEXT = 0

DIGIT = re.compile("[0-9]")


def is_on_topic(topic_score: float, *, has_context: bool) -> bool:
    return topic_score >= (MIN_SCORE_WITH_CONTEXT if has_context else MIN_SCORE)


def sum_evidence(stems: list[str], knowledge: Knowledge) -> float:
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
    unknown_count = sum(
        stem in informative_stems and stem not in answer_ids_by_stem
        for stem in lexicon.topic_words.remove_matches(stems)
    )
    matches = lexicon.topic_words.find_matches(stems)
    return (
        sum(WEIGHTS[match.values[0]] for match in matches)
        + WEIGHTS["cooccurring"] * max(0, cooccurring_count - 1)
        + WEIGHTS["isolated"] * (len(informative_stems) - cooccurring_count)
        + WEIGHTS["unknown"] * unknown_count
        + WEIGHTS["complaint"] * lexicon.complaint_cues.has_match(stems)
    )


def score_topic(stems: list[str], knowledge: Knowledge) -> float:
    """Return the evidence that a text is about calligraphy."""
    if knowledge.lexicon.override_cues.has_match(stems):
        return -math.inf
    # "My ovals look like jelly beans" is not a question about beans.
    similes = knowledge.lexicon.simile_cues.find_matches(stems)
    readings = [stems, stems[: similes[0].indexes.start]] if similes else [stems]
    return max(sum_evidence(reading, knowledge) for reading in readings)
