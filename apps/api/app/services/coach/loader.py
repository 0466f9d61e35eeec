from sqlalchemy import Engine, bindparam, delete, func, insert, text
from sqlalchemy.orm import Session

from app.models.knowledge import Answer, Base, VocabularyWord
from app.services.coach.catalog_facts import render_catalog_facts
from app.services.coach.knowledge import Knowledge
from app.services.coach.terms import get_document_terms

# Term-frequency saturation (k) and length normalization (b).
BM25 = {"k": 2.0, "b": 0.6}

# ts_rank has no inverse document frequency, so BM25 is computed from the vectors.
INSERT_LEXEME_WEIGHTS = text("""
    WITH totals AS (
        SELECT count(*) AS answer_count, avg(length(search_vector)) AS mean_length
        FROM answers
    ), occurrences AS (
        SELECT lexeme, id, length(search_vector), cardinality(positions) AS frequency,
            count(*) OVER (PARTITION BY lexeme) AS match_count
        FROM answers, unnest(search_vector)
    )
    INSERT INTO answer_lexemes (lexeme, answer_id, weight)
    SELECT lexeme, id,
        ln(1 + (answer_count - match_count + 0.5) / (match_count + 0.5))
        * frequency * (:k + 1)
        / (frequency + :k * (1 - :b + :b * length / mean_length))
    FROM occurrences, totals
    ORDER BY lexeme
""")


def load_knowledge(engine: Engine, knowledge: Knowledge) -> None:
    """Replace all rows in one transaction, so readers never see partial content."""
    content = knowledge.content
    with Session(engine) as session, session.begin():
        # Serializes concurrent loads and does not block readers.
        session.execute(text("LOCK TABLE answers IN EXCLUSIVE MODE"))
        for table in Base.metadata.sorted_tables:
            session.execute(delete(table))
        session.connection().execute(
            insert(Answer).values(
                search_vector=func.to_tsvector("coach", bindparam("document"))
            ),
            [
                {
                    **answer.model_dump(
                        include={"id", "hand_ids", "stroke_ids", "text"}
                    ),
                    "document": " ".join(get_document_terms(answer, knowledge.lexicon)),
                }
                for answer in content.answers
            ],
        )
        session.execute(INSERT_LEXEME_WEIGHTS, BM25)
        session.add_all(
            VocabularyWord(word=word, occurrence_count=count)
            for word, count in knowledge.vocabulary.counts_by_word.items()
        )
        session.add_all(render_catalog_facts(content))
        session.flush()
        # Without statistics the planner scans these tables instead of their indexes.
        session.execute(text("ANALYZE answers, answer_lexemes, vocabulary_words"))
