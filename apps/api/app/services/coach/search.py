from typing import NamedTuple

from sqlalchemy import Connection, text

from app.services.coach.conversation import Conversation
from app.services.coach.knowledge import Knowledge
from app.services.coach.terms import Terms

# Relative to a word. Pairs and concepts repeat the evidence of their words.
PAIR_WEIGHT = 0.35
CONCEPT_WEIGHT = 0.6
# Score multipliers.
OTHER_HAND_FACTOR = 0.55
UNMENTIONED_HAND_FACTOR = 0.85
ATTACHED_STROKE_FACTOR = 1.15
# One more than the replies in a full history, which a retry skips.
RESULT_COUNT = 4

SEARCH_QUERY = text("""
    WITH query AS (
        SELECT lexeme, max(weight) AS weight
        FROM unnest(CAST(:texts AS text[]), CAST(:weights AS float8[]))
            AS part (text, weight),
            unnest(tsvector_to_array(to_tsvector('coach', part.text))) AS lexeme
        GROUP BY lexeme
    ), matches AS (
        SELECT answer_id, sum(answer_lexemes.weight * query.weight) AS score
        FROM query JOIN answer_lexemes USING (lexeme)
        GROUP BY answer_id
    )
    SELECT text, score
        * CASE
            WHEN hand_ids = '{}' OR hand_ids && CAST(:hand_ids AS text[]) THEN 1
            WHEN hand_ids && CAST(:other_hand_ids AS text[]) THEN :other_hand_factor
            ELSE 0
        END
        * CASE WHEN :stroke_id = ANY(stroke_ids) THEN :stroke_factor ELSE 1 END
        AS steered_score
    FROM matches JOIN answers ON id = answer_id
    ORDER BY steered_score DESC, id
    LIMIT :result_count
""")


class ScoredAnswer(NamedTuple):
    text: str
    score: float


def get_hand_parameters(hand_ids: set[str], knowledge: Knowledge) -> dict[str, object]:
    hands = knowledge.content.hands
    if not hand_ids:
        return {
            "hand_ids": knowledge.content.cues.default_hand_ids,
            "other_hand_ids": [hand.id for hand in hands],
            "other_hand_factor": UNMENTIONED_HAND_FACTOR,
        }
    # Brush advice and pen advice never substitute for each other.
    tool_kinds = {hand.tool == "brush" for hand in hands if hand.id in hand_ids}
    return {
        "hand_ids": list(hand_ids),
        "other_hand_ids": [
            hand.id for hand in hands if (hand.tool == "brush") in tool_kinds
        ],
        "other_hand_factor": OTHER_HAND_FACTOR,
    }


def search_answers(
    connection: Connection,
    query: list[tuple[Terms, float]],
    question_hand_ids: set[str],
    conversation: Conversation,
    knowledge: Knowledge,
) -> list[ScoredAnswer]:
    """Return the best BM25 matches, adjusted for the hands and the attached stroke."""
    attached_hand_id = conversation.attached_hand_id
    hand_ids = question_hand_ids
    # The attached stroke decides the hand unless the question names another.
    if attached_hand_id and (not hand_ids or attached_hand_id in hand_ids):
        hand_ids = {attached_hand_id}
    rows = connection.execute(
        SEARCH_QUERY,
        {
            "texts": [" ".join(group) for terms, _ in query for group in terms],
            "weights": [
                weight * factor
                for _, weight in query
                for factor in (1.0, PAIR_WEIGHT, CONCEPT_WEIGHT)
            ],
            "stroke_id": conversation.stroke.id if conversation.stroke else "",
            "stroke_factor": ATTACHED_STROKE_FACTOR,
            "result_count": RESULT_COUNT,
            **get_hand_parameters(hand_ids, knowledge),
        },
    )
    return [ScoredAnswer(*row) for row in rows]
