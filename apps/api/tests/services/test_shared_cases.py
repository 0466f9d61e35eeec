"""The cases that the app's offline coach must pass too."""

import pytest
from fastapi.testclient import TestClient

from app.config import API_DIRECTORY
from app.schemas.content import ContentModel
from app.services.coach.knowledge import Knowledge
from tests.helpers import ask_coach, build_attached_stroke, get_answer_text

CASES_PATH = API_DIRECTORY / "../../packages/content/src/coach/coach-cases.json"


class TermCase(ContentModel):
    text: str
    expected: bool


class ReplyCase(ContentModel):
    name: str
    question: str
    stroke_id: str | None = None
    previous_questions: tuple[str, ...] = ()
    answer_id: str | None = None
    message: str | None = None
    substring: str | None = None


class Cases(ContentModel):
    same_stem: list[str]
    different_stems: list[str]
    term_check: list[TermCase]
    replies: list[ReplyCase]


CASES = Cases.model_validate_json(CASES_PATH.read_bytes())


def get_expected_text(case: ReplyCase, knowledge: Knowledge) -> str:
    if case.answer_id:
        return get_answer_text(knowledge, case.answer_id)
    messages = knowledge.content.messages.model_dump(by_alias=True)
    return case.substring or messages[case.message or ""]


@pytest.mark.parametrize("text", CASES.same_stem)
def test_inflections_share_a_stem(knowledge: Knowledge, text: str) -> None:
    assert len(set(knowledge.lexicon.tokenizer.split_stems(text))) == 1


@pytest.mark.parametrize("text", CASES.different_stems)
def test_other_words_have_different_stems(knowledge: Knowledge, text: str) -> None:
    assert len(set(knowledge.lexicon.tokenizer.split_stems(text))) == len(text.split())


@pytest.mark.parametrize("case", CASES.term_check, ids=lambda case: case.text)
def test_term_check_matches_whole_words(knowledge: Knowledge, case: TermCase) -> None:
    stems = knowledge.lexicon.tokenizer.split_stems(case.text)

    assert knowledge.lexicon.calligraphy_terms.has_match(stems) == case.expected


@pytest.mark.parametrize("case", CASES.replies, ids=lambda case: case.name)
def test_reply(client: TestClient, knowledge: Knowledge, case: ReplyCase) -> None:
    stroke = (
        build_attached_stroke(knowledge, case.stroke_id) if case.stroke_id else None
    )
    messages: list[dict[str, str]] = []
    for text in case.previous_questions:
        reply = ask_coach(client, question=text, stroke=stroke, messages=messages)
        messages += [{"role": "user", "text": text}, {"role": "coach", "text": reply}]

    reply = ask_coach(client, question=case.question, stroke=stroke, messages=messages)

    assert get_expected_text(case, knowledge) in reply
