"""The coach's knowledge. No table holds anything from a request."""

from sqlalchemy import ARRAY, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class Answer(Base):
    __tablename__ = "answers"

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    hand_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    stroke_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    text: Mapped[str] = mapped_column(Text)
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class AnswerLexeme(Base):
    """The BM25 weight of one lexeme of `Answer.search_vector`."""

    __tablename__ = "answer_lexemes"

    lexeme: Mapped[str] = mapped_column(Text, primary_key=True)
    answer_id: Mapped[str] = mapped_column(Text, primary_key=True)
    weight: Mapped[float]


class VocabularyWord(Base):
    """A word that a misspelling can be corrected to."""

    __tablename__ = "vocabulary_words"
    __table_args__ = (
        Index(
            "vocabulary_words_trigram_index",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    word: Mapped[str] = mapped_column(Text, primary_key=True)
    occurrence_count: Mapped[int]


class CatalogFact(Base):
    """One fact about a hand or a stroke, as a sentence."""

    __tablename__ = "catalog_facts"

    subject_id: Mapped[str] = mapped_column(Text, primary_key=True)
    fact_id: Mapped[str] = mapped_column(Text, primary_key=True)
    sort_index: Mapped[int]
    text: Mapped[str] = mapped_column(Text)
