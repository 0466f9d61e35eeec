from sqlalchemy import Connection

from app.services.coach.conversation import Conversation, Question
from app.services.coach.knowledge import Knowledge
from app.services.coach.search import ScoredAnswer, search_answers
from app.services.coach.terms import extract_terms, extract_text_terms

# BM25 score below which a match rests on common words alone.
MIN_SCORE = 4
# Below this fraction of the best score, an answer is about another problem.
MIN_RELATIVE_SCORE = 0.75
# BM25 score from which a question needs no history despite a cue such as "it".
STANDALONE_SCORE = 15
# Each earlier question counts this fraction of the one after it.
HISTORY_DECAY = 0.5
# Lets the attached stroke's name stand in for "it" without outweighing the problem.
STROKE_NAME_WEIGHT = 0.3


def rank_answers(
    connection: Connection, conversation: Conversation, knowledge: Knowledge
) -> list[ScoredAnswer]:
    """Return the matching answers, best first."""
    lexicon = knowledge.lexicon

    def rank(questions: list[Question]) -> list[ScoredAnswer]:
        query = [
            (extract_terms(question.words, question.stems, lexicon), HISTORY_DECAY**age)
            for age, question in enumerate(questions)
        ]
        if conversation.stroke:
            name_terms = extract_text_terms(conversation.stroke.name, lexicon)
            query.append((name_terms, STROKE_NAME_WEIGHT))
        hand_ids = next(
            (each.hand_ids for each in questions if each.hand_ids), set[str]()
        )
        answers = search_answers(connection, query, hand_ids, conversation, knowledge)
        return [
            answer
            for answer in answers
            if answer.score >= max(MIN_SCORE, MIN_RELATIVE_SCORE * answers[0].score)
        ]

    question = conversation.question
    standalone = rank([question])
    best_score = standalone[0].score if standalone else 0
    has_cue = lexicon.follow_up_cues.has_match(question.stems)
    required_score = STANDALONE_SCORE if has_cue else MIN_SCORE
    is_follow_up = question.topic == "neutral" or best_score < required_score
    if is_follow_up and conversation.previous_questions:
        return rank([question, *conversation.previous_questions])
    return standalone
