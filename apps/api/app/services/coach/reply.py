from dataclasses import dataclass, field

from sqlalchemy import Engine

from app.schemas.coach import CoachRequest
from app.schemas.content import Stroke
from app.services.coach.conversation import analyze_conversation
from app.services.coach.knowledge import Knowledge
from app.services.coach.lexicon import Lexicon
from app.services.coach.ranking import rank_answers
from app.services.coach.reference import get_reference_text


@dataclass
class RankedReply:
    text: str
    # The top results, for a model to write from. Empty when `text` is final.
    sources: list[str] = field(default_factory=list[str])
    stroke: Stroke | None = None


def is_thanks(stems: list[str], lexicon: Lexicon) -> bool:
    other_stems = lexicon.thanks_cues.remove_matches(stems)
    return other_stems != stems and lexicon.stop_stems.issuperset(other_stems)


def get_ranked_reply(
    engine: Engine, request: CoachRequest, knowledge: Knowledge
) -> RankedReply:
    messages = knowledge.content.messages
    with engine.connect() as connection:
        conversation = analyze_conversation(connection, request, knowledge)
        question = conversation.question
        if is_thanks(question.stems, knowledge.lexicon):
            return RankedReply(messages.thanks_reply)

        has_context = bool(request.stroke or conversation.previous_questions)
        if question.topic == "other" or (
            question.topic == "neutral" and not has_context
        ):
            return RankedReply(messages.redirect)

        if reference_text := get_reference_text(connection, conversation, knowledge):
            return RankedReply(reference_text, [reference_text], conversation.stroke)

        answers = rank_answers(connection, conversation, knowledge)

    is_retry = knowledge.lexicon.retry_cues.has_match(question.stems)
    skipped_texts = [message.text for message in request.messages] if is_retry else []
    sources = [answer.text for answer in answers if answer.text not in skipped_texts]
    sources = sources or [messages.checklist]
    return RankedReply(sources[0], sources, conversation.stroke)
