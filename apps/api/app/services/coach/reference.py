from dataclasses import dataclass, replace

from sqlalchemy import Connection, select

from app.models.knowledge import CatalogFact
from app.schemas.content import Stroke
from app.services.coach.conversation import Conversation
from app.services.coach.knowledge import Knowledge
from app.services.coach.lexicon import Lexicon


@dataclass
class Mentions:
    hand_ids: list[str]
    strokes: list[Stroke]
    fact_ids: list[str]

    @property
    def has_subject(self) -> bool:
        return bool(self.hand_ids or self.strokes)


def find_mentions(stems: list[str], lexicon: Lexicon) -> Mentions | None:
    """Return None unless the question consists only of names, fact cues and filler."""
    if lexicon.complaint_cues.has_match(stems):
        return None
    without_strokes = lexicon.stroke_names.remove_matches(stems)
    without_names = lexicon.hand_names.remove_matches(without_strokes)
    other_stems = set(lexicon.fact_cues.remove_matches(without_names))
    if other_stems - lexicon.stop_stems - lexicon.reference_filler:
        return None
    return Mentions(
        hand_ids=lexicon.hand_names.find_values(stems),
        strokes=lexicon.stroke_names.find_values(stems),
        fact_ids=lexicon.fact_cues.find_values(without_names),
    )


def resolve_mentions(conversation: Conversation, lexicon: Lexicon) -> Mentions | None:
    """Complete a follow-up, such as "and the ink?", from the question before it."""
    stems = conversation.question.stems
    current = find_mentions(stems, lexicon)
    if not current or not conversation.previous_questions:
        return current
    previous = find_mentions(conversation.previous_questions[0].stems, lexicon)
    if not previous or not previous.has_subject:
        # "Why?" and "what about Italic?" continue the earlier problem.
        is_follow_up = (
            lexicon.follow_up_cues.has_match(stems)
            if current.has_subject
            else not current.fact_ids
        )
        return None if is_follow_up else current
    return replace(
        current if current.has_subject else previous,
        fact_ids=current.fact_ids or previous.fact_ids,
    )


def find_subject_id(
    mentions: Mentions, conversation: Conversation, lexicon: Lexicon
) -> str | None:
    hand_id = next(iter(mentions.hand_ids), conversation.attached_hand_id)
    if not mentions.strokes:
        attached = conversation.stroke
        return attached.id if attached and attached.hand_id == hand_id else hand_id
    if hand_id:
        strokes = [each for each in mentions.strokes if each.hand_id == hand_id]
    else:
        # Without a hand, a name such as "Press" or "Dot" is probably an ordinary word.
        strokes = [
            each
            for each in mentions.strokes
            if "specific"
            in lexicon.topic_words.find_values(lexicon.tokenizer.split_stems(each.name))
        ]
    return strokes[0].id if strokes else None


def get_reference_text(
    connection: Connection, conversation: Conversation, knowledge: Knowledge
) -> str:
    """Answer a question such as "which nib for Uncial?". Return "" for any other."""
    mentions = resolve_mentions(conversation, knowledge.lexicon)
    if not mentions or len(mentions.hand_ids) > 1:
        return ""
    subject_id = find_subject_id(mentions, conversation, knowledge.lexicon)
    if not subject_id:
        return ""
    overview_fact_id = knowledge.content.reference.facts[0].id
    query = (
        select(CatalogFact.text)
        .where(CatalogFact.subject_id == subject_id)
        .where(CatalogFact.fact_id.in_(mentions.fact_ids or [overview_fact_id]))
        .order_by(CatalogFact.sort_index)
    )
    return "\n".join(connection.scalars(query))
