from dataclasses import dataclass
from itertools import chain

from sqlalchemy import Connection

from app.schemas.coach import MAX_QUESTION_LENGTH, CoachRequest
from app.schemas.content import Stroke
from app.services.coach.knowledge import Knowledge
from app.services.coach.lexicon import Lexicon
from app.services.coach.topic import Topic, classify_topic

# How many earlier questions a follow-up can refer to.
MAX_PREVIOUS_QUESTION_COUNT = 3


@dataclass
class Question:
    # In order, with stop words, after spelling correction.
    words: list[str]
    stems: list[str]
    topic: Topic
    # The hands that the question names or implies through a tool.
    hand_ids: set[str]


@dataclass
class Conversation:
    question: Question
    # Earlier questions about calligraphy, newest first.
    previous_questions: list[Question]
    attached_hand_id: str | None
    # None also when the app is newer than the server and sends an unknown stroke.
    stroke: Stroke | None


def find_hand_ids(stems: list[str], lexicon: Lexicon) -> set[str]:
    """Return the hands that satisfy every cue or, when cues conflict, any cue."""
    cues = [hand_ids for hand_ids in lexicon.hand_cues.find_values(stems) if hand_ids]
    union = set(chain(*cues))
    return union.intersection(*cues) or union


def analyze_question(words: list[str], knowledge: Knowledge) -> Question:
    stems = [knowledge.vocabulary.get_stem(word) for word in words]
    return Question(
        words=words,
        stems=stems,
        topic=classify_topic(stems, knowledge),
        hand_ids=find_hand_ids(stems, knowledge.lexicon),
    )


def analyze_conversation(
    connection: Connection, request: CoachRequest, knowledge: Knowledge
) -> Conversation:
    previous_texts = [
        message.text[:MAX_QUESTION_LENGTH]
        for message in reversed(request.messages)
        if message.role == "user"
    ]
    word_lists = [
        knowledge.lexicon.tokenizer.split_words(text)
        for text in [request.question, *previous_texts[:MAX_PREVIOUS_QUESTION_COUNT]]
    ]
    corrections = knowledge.vocabulary.find_corrections(
        connection, [*chain(*word_lists)]
    )
    question, *previous_questions = (
        analyze_question([corrections.get(word, word) for word in words], knowledge)
        for words in word_lists
    )
    attached = request.stroke
    hand_id = knowledge.find_hand_id(attached) if attached else None
    return Conversation(
        question=question,
        previous_questions=[
            previous
            for previous in previous_questions
            if previous.topic == "calligraphy"
        ],
        attached_hand_id=hand_id,
        stroke=knowledge.find_stroke(hand_id, attached.name) if attached else None,
    )
