import re
import unicodedata

from app.schemas.content import WordRules

# Longer words are truncated, which bounds regular-expression backtracking.
MAX_WORD_LENGTH = 30
# Accents and zero-width characters.
IGNORED_CATEGORIES = ("M", "Cf")
APOSTROPHES = re.compile("['\u2018\u2019`]")
WORD = re.compile(r"[^\W_]+")

Rule = tuple[re.Pattern[str], str]


def split_list(text: str) -> list[str]:
    """Split one of the comma-separated lists in the coach's JSON files."""
    return text.split(", ")


def compile_rules(sources: list[tuple[str, str]]) -> list[Rule]:
    """Compile rules whose replacements use JavaScript's `$1` syntax."""
    return [
        (re.compile(pattern), replacement.replace("$", "\\"))
        for pattern, replacement in sources
    ]


def apply_rules(rules: list[Rule], word: str) -> str:
    for pattern, replacement in rules:
        # Most rules do not match, and `search` costs far less than `sub`.
        if pattern.search(word):
            word = pattern.sub(replacement, word, count=1)
    return word


class Tokenizer:
    def __init__(self, rules: WordRules) -> None:
        self._spelling_rules = compile_rules(rules.spelling_rules)
        self._stem_rules = compile_rules(rules.stem_rules)
        self._unstemmed_words = set(split_list(rules.unstemmed_words))

    def split_words(self, text: str) -> list[str]:
        """Return lowercase words in American spelling, without accents."""
        if not text.isascii():
            text = "".join(
                character
                for character in unicodedata.normalize("NFKD", text)
                if not unicodedata.category(character).startswith(IGNORED_CATEGORIES)
            )
        return [
            apply_rules(self._spelling_rules, word[:MAX_WORD_LENGTH])
            for word in WORD.findall(APOSTROPHES.sub("", text).lower())
        ]

    def stem_word(self, word: str) -> str:
        """Map the inflections of a word from `split_words` to one stem."""
        if word in self._unstemmed_words:
            return word
        return apply_rules(self._stem_rules, word)

    def split_stems(self, text: str) -> list[str]:
        return [self.stem_word(word) for word in self.split_words(text)]
