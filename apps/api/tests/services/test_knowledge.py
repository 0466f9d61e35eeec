from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import Engine, select

from app.commands.prepare_database import prepare_database
from app.config import Settings
from app.models.knowledge import Answer, Base, CatalogFact
from app.schemas.coach import MAX_MESSAGE_LENGTH, AttachedStroke, CoachRequest
from app.services.coach.knowledge import Knowledge
from app.services.coach.loader import load_knowledge
from app.services.content import read_content
from tests.helpers import build_attached_stroke, build_request, dump_tables


def test_migrations_match_the_models(engine: Engine) -> None:
    with engine.connect() as connection:
        context = MigrationContext.configure(connection)

        assert compare_metadata(context, Base.metadata) == []


def test_preparing_again_changes_no_row(settings: Settings, engine: Engine) -> None:
    rows_before = dump_tables(engine)

    prepare_database(settings)

    assert dump_tables(engine) == rows_before


def test_loading_removes_deleted_answers(engine: Engine, knowledge: Knowledge) -> None:
    answer = knowledge.content.answers[0]
    content = knowledge.content.model_copy(update={"answers": [answer]})
    try:
        load_knowledge(engine, Knowledge(content))

        with engine.connect() as connection:
            assert connection.scalars(select(Answer.id)).all() == [answer.id]
    finally:
        load_knowledge(engine, knowledge)


def test_every_reply_passes_the_term_check(
    engine: Engine, knowledge: Knowledge
) -> None:
    lexicon, messages = knowledge.lexicon, knowledge.content.messages
    with engine.connect() as connection:
        texts = connection.scalars(select(Answer.text).union(select(CatalogFact.text)))
        replies = [*texts, messages.redirect, messages.checklist, messages.thanks_reply]

    assert [
        reply
        for reply in replies
        if not lexicon.calligraphy_terms.has_match(lexicon.tokenizer.split_stems(reply))
    ] == []


def test_all_facts_of_a_subject_fit_in_a_history_message(engine: Engine) -> None:
    texts_by_subject_id: dict[str, list[str]] = {}
    with engine.connect() as connection:
        for fact in connection.execute(
            select(CatalogFact.subject_id, CatalogFact.text)
        ):
            texts_by_subject_id.setdefault(fact.subject_id, []).append(fact.text)

    lengths = [len("\n".join(texts)) for texts in texts_by_subject_id.values()]
    assert max(lengths) <= MAX_MESSAGE_LENGTH


def test_the_system_instruction_fits_in_a_request(knowledge: Knowledge) -> None:
    system = knowledge.content.messages.system_instruction

    assert CoachRequest.model_validate(build_request(system=system)).system == system


def test_every_stroke_is_recognized_when_attached(knowledge: Knowledge) -> None:
    for stroke in knowledge.content.strokes:
        attached = AttachedStroke.model_validate(
            build_attached_stroke(knowledge, stroke.id)
        )

        assert (
            knowledge.find_stroke(knowledge.find_hand_id(attached), attached.name)
            == stroke
        )


def test_missing_content_names_the_setting(tmp_path: Path) -> None:
    with pytest.raises(FileNotFoundError, match="CONTENT_DIRECTORY"):
        read_content(tmp_path)
