from collections.abc import Generator
from contextlib import contextmanager

from fastapi.testclient import TestClient
from sqlalchemy import Engine, select

from app.config import Settings
from app.main import create_app
from app.models.knowledge import Base
from app.services.coach.knowledge import Knowledge

QUESTION = "my thick line splits into two thin lines"
ANSWER_ID = "railroading"


def build_request(**overrides: object) -> dict[str, object]:
    return {"system": "", "messages": [], "question": QUESTION, **overrides}


def ask_coach(client: TestClient, **overrides: object) -> str:
    response = client.post("/coach", json=build_request(**overrides))
    return response.raise_for_status().json()["text"]


def get_answer_text(knowledge: Knowledge, answer_id: str = ANSWER_ID) -> str:
    return next(each.text for each in knowledge.content.answers if each.id == answer_id)


def build_attached_stroke(knowledge: Knowledge, stroke_id: str) -> dict[str, object]:
    stroke = next(each for each in knowledge.content.strokes if each.id == stroke_id)
    hand = knowledge.hands_by_id[stroke.hand_id]
    return {
        "name": stroke.name,
        "hand": hand.name,
        "nib": stroke.nib,
        "slantDeg": hand.slant_deg,
    }


@contextmanager
def open_client(settings: Settings, **overrides: object) -> Generator[TestClient]:
    with TestClient(create_app(settings.model_copy(update=overrides))) as client:
        yield client


def dump_tables(engine: Engine) -> list[list[str]]:
    with engine.connect() as connection:
        return [
            sorted(map(str, connection.execute(select(table))))
            for table in Base.metadata.sorted_tables
        ]
