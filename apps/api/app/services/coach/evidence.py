import re
from collections import Counter
from collections.abc import Iterable
from itertools import chain, pairwise
from typing import NamedTuple

from app.services.coach.knowledge import Knowledge

# A word in this many answers belongs to the subject, not to one example.
MIN_CORE_ANSWER_COUNT = 6

DIGIT = re.compile("[0-9]")


class Evidence(NamedTuple):
    """Counts of the features that tell calligraphy from other subjects."""

    specific: float
    related: float
    everyday: float
    unrelated: float
    # Words after the first that occur together in one answer.
    cooccurring: float
    # Words after the first that one other subject uses: "stroke" and "pool".
    other_subject: float
    # Words outside the answer that contains the most.
    isolated: float
    # Words that the content does not contain.
    unknown: float
    # Words that the content contains and no other subject uses.
    exclusive: float
    # Adjacent words that are also adjacent in a keyword, title or sample question.
    pair: float
    inquiry: float
    # 1 when every word is a specific or related term, or common in the answers.
    core_only: float
    # 1 when any description word occurs.
    description: float


def count_cooccurring(id_groups: Iterable[Iterable[str]]) -> int:
    """Return the largest number of `id_groups` that contain the same id."""
    return max(Counter(chain(*id_groups)).values(), default=0)


def count_pairs(stems: list[str], knowledge: Knowledge) -> int:
    return sum(
        left + right in knowledge.vocabulary.cue_pairs
        for left, right in pairwise(stems)
        if knowledge.lexicon.stop_stems.isdisjoint((left, right))
    )


def count_evidence(stems: list[str], knowledge: Knowledge) -> Evidence:
    lexicon, vocabulary = knowledge.lexicon, knowledge.vocabulary
    answer_ids_by_stem = vocabulary.answer_ids_by_stem
    informative_stems = {
        stem
        for stem in set(stems) - lexicon.stop_stems - lexicon.neutral_stems
        if not DIGIT.search(stem)
    }
    known_stems = {stem for stem in informative_stems if stem in answer_ids_by_stem}
    answer_stem_count = count_cooccurring(
        answer_ids_by_stem[stem] for stem in known_stems
    )
    subject_stem_count = count_cooccurring(
        lexicon.other_subjects.find_values([stem]) for stem in informative_stems
    )
    matches = lexicon.topic_words.find_matches(stems)
    counts_by_class = Counter(match.values[0] for match in matches)
    term_stems = {
        stems[index]
        for match in matches
        if match.values[0] in ("specific", "related")
        for index in match.indexes
    }
    return Evidence(
        specific=counts_by_class["specific"],
        related=counts_by_class["related"],
        everyday=counts_by_class["everyday"],
        unrelated=counts_by_class["unrelated"],
        cooccurring=max(0, answer_stem_count - 1),
        other_subject=max(0, subject_stem_count - 1),
        isolated=len(informative_stems) - answer_stem_count,
        unknown=len(informative_stems - known_stems),
        exclusive=len(known_stems - vocabulary.other_subject_stems),
        pair=count_pairs(stems, knowledge),
        inquiry=len(lexicon.inquiry_stems.intersection(stems)),
        core_only=all(
            len(answer_ids_by_stem.get(stem, ())) >= MIN_CORE_ANSWER_COUNT
            for stem in informative_stems - term_stems
        ),
        description=not lexicon.description_stems.isdisjoint(stems),
    )
