from app.schemas.coach import AttachedStroke
from app.schemas.content import Content, Stroke
from app.services.coach.lexicon import Lexicon
from app.services.coach.vocabulary import Vocabulary


class Knowledge:
    """The content and its compiled word lists. Read-only after start-up."""

    def __init__(self, content: Content) -> None:
        self.content = content
        self.lexicon = Lexicon(content)
        self.vocabulary = Vocabulary(content, self.lexicon.tokenizer)
        self.hands_by_id = {hand.id: hand for hand in content.hands}
        self._strokes_by_hand_and_name: dict[tuple[str | None, str], Stroke] = {
            (stroke.hand_id, stroke.name.casefold()): stroke
            for stroke in content.strokes
        }

    def find_hand_id(self, attached: AttachedStroke) -> str | None:
        stems = self.lexicon.tokenizer.split_stems(attached.hand)
        return next(iter(self.lexicon.hand_names.find_values(stems)), None)

    def find_stroke(self, hand_id: str | None, name: str) -> Stroke | None:
        return self._strokes_by_hand_and_name.get((hand_id, name.strip().casefold()))
