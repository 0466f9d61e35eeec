from app.schemas.content import Content
from app.services.coach.phrase_table import PhraseTable
from app.services.coach.tokenizer import Tokenizer


class Lexicon:
    """The coach's word lists, compiled for matching against stems."""

    def __init__(self, content: Content) -> None:
        cues, reference, topics = content.cues, content.reference, content.topic_words
        self.tokenizer = tokenizer = Tokenizer(content.word_rules)

        self.stop_stems = set(tokenizer.split_stems(content.word_rules.stop_words))
        self.neutral_stems = set(tokenizer.split_stems(topics.neutral))
        self.inquiry_stems = set(tokenizer.split_stems(topics.inquiry))
        self.description_stems = set(tokenizer.split_stems(topics.description))
        self.reference_filler = set(tokenizer.split_stems(reference.filler))

        self.synonyms = PhraseTable(
            tokenizer, ((group, index) for index, group in enumerate(content.synonyms))
        )
        self.topic_words = PhraseTable(
            tokenizer,
            [
                (", ".join(topics.specific.values()), "specific"),
                (", ".join(topics.related.values()), "related"),
                (", ".join(topics.everyday.values()), "everyday"),
                (", ".join(topics.unrelated.values()), "unrelated"),
            ],
        )
        # Values are the names of the other subjects that use a word.
        self.other_subjects = PhraseTable(
            tokenizer, ((words, name) for name, words in topics.other_subjects.items())
        )

        hand_names = [(hand.name, hand.id) for hand in content.hands]
        hand_names += [(names, hand_id) for hand_id, names in cues.hand_names.items()]
        self.hand_names = PhraseTable(tokenizer, hand_names)
        # Values are the ids of the hands that a name or a tool implies.
        self.hand_cues = PhraseTable[tuple[str, ...]](
            tokenizer,
            [(names, (hand_id,)) for names, hand_id in hand_names]
            + [(tool.phrases, tool.hand_ids) for tool in cues.tools],
        )
        # The end of an id is a short name: "kashida" for "Naskh kashida".
        self.stroke_names = PhraseTable(
            tokenizer,
            (
                (f"{stroke.name}, {stroke.id.removeprefix(stroke.hand_id)}", stroke)
                for stroke in content.strokes
            ),
        )
        self.fact_cues = PhraseTable(
            tokenizer, ((fact.cues, fact.id) for fact in reference.facts)
        )

        def compile_cues(phrases: str) -> PhraseTable[bool]:
            return PhraseTable(tokenizer, [(phrases, True)])

        self.calligraphy_terms = compile_cues(", ".join(content.calligraphy_terms))
        self.complaint_cues = compile_cues(reference.complaint_cues)
        self.override_cues = compile_cues(topics.override)
        self.simile_cues = compile_cues(topics.simile)
        self.follow_up_cues = compile_cues(cues.follow_up)
        self.retry_cues = compile_cues(cues.retry)
        self.thanks_cues = compile_cues(cues.thanks)
