from collections.abc import Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar

from app.services.coach.tokenizer import Tokenizer, split_list

Value = TypeVar("Value")


@dataclass
class PhraseMatch(Generic[Value]):
    values: list[Value]
    indexes: range


class PhraseTable(Generic[Value]):
    """Finds listed phrases in a sequence of stems."""

    def __init__(
        self, tokenizer: Tokenizer, entries: Iterable[tuple[str, Value]]
    ) -> None:
        """Each entry pairs a comma-separated list of phrases with their value."""
        self._values_by_phrase: dict[tuple[str, ...], list[Value]] = {}
        self._max_length_by_first_stem: dict[str, int] = {}
        for phrases, value in entries:
            for stems in map(tokenizer.split_stems, split_list(phrases)):
                self._values_by_phrase.setdefault(tuple(stems), []).append(value)
                self._max_length_by_first_stem[stems[0]] = max(
                    len(stems), self._max_length_by_first_stem.get(stems[0], 0)
                )

    def find_matches(self, stems: list[str]) -> list[PhraseMatch[Value]]:
        """Return matches from left to right: the longest at each index, no overlap."""
        matches: list[PhraseMatch[Value]] = []
        next_index = 0
        for start_index, stem in enumerate(stems):
            if start_index < next_index or stem not in self._max_length_by_first_stem:
                continue
            if match := self._find_longest_match(stems, start_index):
                matches.append(match)
                next_index = match.indexes.stop
        return matches

    def has_match(self, stems: list[str]) -> bool:
        return bool(self.find_matches(stems))

    def find_values(self, stems: list[str]) -> list[Value]:
        matches = self.find_matches(stems)
        return list(dict.fromkeys(value for each in matches for value in each.values))

    def remove_matches(self, stems: list[str]) -> list[str]:
        """Return `stems` without the matched phrases."""
        indexes = {index for each in self.find_matches(stems) for index in each.indexes}
        return [stem for index, stem in enumerate(stems) if index not in indexes]

    def _find_longest_match(
        self, stems: list[str], start_index: int
    ) -> PhraseMatch[Value] | None:
        max_length = self._max_length_by_first_stem[stems[start_index]]
        max_end_index = min(start_index + max_length, len(stems))
        for end_index in range(max_end_index, start_index, -1):
            phrase = tuple(stems[start_index:end_index])
            if values := self._values_by_phrase.get(phrase):
                return PhraseMatch(values, range(start_index, end_index))
        return None
