from collections import Counter
from itertools import pairwise

from sqlalchemy import Connection, text

from app.schemas.content import Content
from app.services.coach.tokenizer import Tokenizer

# A shorter unknown word is more often another word than a misspelling.
MIN_CORRECTED_LENGTH = 4
# From this length, a correction may make two edits instead of one.
MIN_TWO_EDIT_LENGTH = 8
# Bounds the index lookups that one request can cause.
MAX_CORRECTED_WORD_COUNT = 16

CANDIDATES_QUERY = text("""
    SELECT typed, word, edit_count
    FROM unnest(CAST(:words AS text[])) AS typed
    JOIN vocabulary_words ON word % typed AND left(word, 1) = left(typed, 1)
    CROSS JOIN levenshtein(word, typed) AS edit_count
    WHERE edit_count <= 2
    ORDER BY edit_count, occurrence_count DESC, word
""")


def is_plausible(word: str, candidate: str, edit_count: int) -> bool:
    return (
        edit_count == 1
        or len(word) >= MIN_TWO_EDIT_LENGTH
        or sorted(word) == sorted(candidate)
    )


class Vocabulary:
    """Every word of the content, for recognizing and correcting a question's words."""

    def __init__(self, content: Content, tokenizer: Tokenizer) -> None:
        self._tokenizer = tokenizer
        self.counts_by_word = Counter[str]()
        # A stem that only a word list contains maps to an empty set.
        self.answer_ids_by_stem: dict[str, set[str]] = {}
        # Adjacent stems in the answers' keywords, titles and sample questions.
        self.cue_pairs: set[str] = set()
        self._stems_by_word: dict[str, str] = {}

        for answer in content.answers:
            cues = [answer.title, *answer.keywords, *answer.questions]
            self._add_texts([*cues, answer.text], {answer.id})
            for cue in cues:
                stems = map(self.get_stem, tokenizer.split_words(cue))
                self.cue_pairs.update(left + right for left, right in pairwise(stems))
        topics = content.topic_words
        self._add_texts(
            [
                content.word_rules.stop_words,
                topics.neutral,
                *content.synonyms,
                *topics.specific.values(),
                *topics.related.values(),
                *(fact.cues for fact in content.reference.facts),
                *(stroke.name for stroke in content.strokes),
            ],
            set(),
        )
        other_subject_texts = [
            *topics.everyday.values(),
            *topics.unrelated.values(),
            *topics.other_subjects.values(),
            topics.override,
        ]
        # Words that other subjects use. They need no correction: "bread", not "broad".
        self.other_subject_stems = set(
            tokenizer.split_stems(" ".join(other_subject_texts))
        )
        self._known_stems = {*self.answer_ids_by_stem, *self.other_subject_stems}

    def get_stem(self, word: str) -> str:
        return self._stems_by_word.get(word) or self._tokenizer.stem_word(word)

    def find_corrections(
        self, connection: Connection, words: list[str]
    ) -> dict[str, str]:
        """Map each misspelled word to the nearest known word, then the commonest."""
        unknown_words = [
            word
            for word in dict.fromkeys(words)
            if len(word) >= MIN_CORRECTED_LENGTH
            and self.get_stem(word) not in self._known_stems
        ]
        if not unknown_words:
            return {}
        corrections: dict[str, str] = {}
        parameters = {"words": unknown_words[:MAX_CORRECTED_WORD_COUNT]}
        for word, candidate, edits in connection.execute(CANDIDATES_QUERY, parameters):
            if is_plausible(word, candidate, edits):
                corrections.setdefault(word, candidate)
        return corrections

    def _add_texts(self, texts: list[str], answer_ids: set[str]) -> None:
        for word in self._tokenizer.split_words(" ".join(texts)):
            self.counts_by_word[word] += 1
            stem = self._stems_by_word[word] = self.get_stem(word)
            self.answer_ids_by_stem.setdefault(stem, set()).update(answer_ids)
