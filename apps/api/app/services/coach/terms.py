from itertools import pairwise
from typing import NamedTuple

from app.schemas.content import OfflineAnswer
from app.services.coach.lexicon import Lexicon


class Terms(NamedTuple):
    # Not stemmed: PostgreSQL's text search configuration stems them.
    words: list[str]
    # Adjacent stems, concatenated, so "down stroke" also matches "downstroke".
    pairs: list[str]
    # One term for each synonym group that the text mentions.
    concepts: list[str]


def extract_terms(words: list[str], stems: list[str], lexicon: Lexicon) -> Terms:
    """Return the search terms of one sentence or keyword."""
    return Terms(
        words=[
            word
            for word, stem in zip(words, stems, strict=True)
            if stem not in lexicon.stop_stems
        ],
        pairs=[left + right for left, right in pairwise(stems)],
        concepts=[f"syn{index}" for index in lexicon.synonyms.find_values(stems)],
    )


def extract_text_terms(text: str, lexicon: Lexicon) -> Terms:
    words = lexicon.tokenizer.split_words(text)
    stems = [lexicon.tokenizer.stem_word(word) for word in words]
    return extract_terms(words, stems, lexicon)


def get_document_terms(answer: OfflineAnswer, lexicon: Lexicon) -> list[str]:
    # Keywords name the problem and count twice. The text describes the fix, so
    # each of its terms counts once, however often it occurs.
    cues = [*answer.keywords, *answer.keywords, answer.title, *answer.questions]
    cue_terms = [
        term
        for cue in cues
        for terms in extract_text_terms(cue, lexicon)
        for term in terms
    ]
    words, _, concepts = extract_text_terms(answer.text, lexicon)
    return [*cue_terms, *dict.fromkeys(words), *concepts]
