"""Create the knowledge tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    # English stemming without the built-in stop list, which drops "up" and "down".
    op.execute(
        "CREATE TEXT SEARCH DICTIONARY coach_stem"
        " (TEMPLATE = snowball, LANGUAGE = english)"
    )
    op.execute("CREATE TEXT SEARCH CONFIGURATION coach (COPY = english)")
    op.execute(
        "ALTER TEXT SEARCH CONFIGURATION coach"
        " ALTER MAPPING REPLACE english_stem WITH coach_stem"
    )
    op.create_table(
        "answers",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("hand_ids", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("stroke_ids", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("search_vector", TSVECTOR, nullable=False),
    )
    op.create_table(
        "answer_lexemes",
        sa.Column("lexeme", sa.Text, primary_key=True),
        sa.Column("answer_id", sa.Text, primary_key=True),
        sa.Column("weight", sa.Double, nullable=False),
    )
    op.create_table(
        "vocabulary_words",
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("occurrence_count", sa.Integer, nullable=False),
    )
    op.create_index(
        "vocabulary_words_trigram_index",
        "vocabulary_words",
        ["word"],
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "catalog_facts",
        sa.Column("subject_id", sa.Text, primary_key=True),
        sa.Column("fact_id", sa.Text, primary_key=True),
        sa.Column("sort_index", sa.Integer, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("catalog_facts")
    op.drop_table("vocabulary_words")
    op.drop_table("answer_lexemes")
    op.drop_table("answers")
    op.execute("DROP TEXT SEARCH CONFIGURATION coach")
    op.execute("DROP TEXT SEARCH DICTIONARY coach_stem")
