import json
import logging

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.config import Settings
from app.main import MAX_BODY_BYTES, create_app
from app.services.coach.knowledge import Knowledge
from tests.helpers import (
    QUESTION,
    ask_coach,
    build_request,
    dump_tables,
    get_answer_text,
    open_client,
)

JSON_HEADERS = {"Content-Type": "application/json"}
STROKE = {"name": "Oval", "hand": "Copperplate", "nib": "Nikko G", "slantDeg": 55}


def test_response_has_only_the_text(client: TestClient, knowledge: Knowledge) -> None:
    response = client.post("/coach", json=build_request())

    assert response.json() == {"text": get_answer_text(knowledge)}


def test_unknown_stroke_is_steered_by_its_hand(
    client: TestClient, knowledge: Knowledge
) -> None:
    stroke = {**STROKE, "name": "A later stroke", "hand": "East Asian sumi-e"}

    assert ask_coach(client, stroke=stroke) == get_answer_text(
        knowledge, "splitting-brush-tip"
    )


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"question": ""}, id="empty question"),
        pytest.param({"question": " \n "}, id="blank question"),
        pytest.param({"question": "a" * 501}, id="long question"),
        pytest.param({"question": None}, id="null question"),
        pytest.param({"question": "nib \ud83d"}, id="lone surrogate"),
        pytest.param({"system": "a" * 4001}, id="long system"),
        pytest.param(
            {"messages": [{"role": "user", "text": "a"}] * 7}, id="7 messages"
        ),
        pytest.param(
            {"messages": [{"role": "system", "text": "a"}]}, id="unknown role"
        ),
        pytest.param(
            {"messages": [{"role": "user", "text": "\udc00"}]},
            id="surrogate in history",
        ),
        pytest.param({"stroke": {**STROKE, "slantDeg": float("nan")}}, id="NaN slant"),
        pytest.param({"stroke": {"name": "Oval"}}, id="incomplete stroke"),
    ],
)
def test_bad_field_gets_422_without_its_value(
    client: TestClient, overrides: dict[str, object]
) -> None:
    body = json.dumps(build_request(**overrides))

    response = client.post("/coach", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert set(response.json()["detail"][0]) == {"loc", "msg", "type"}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 50_000, b"9" * 50_000],
    ids=["empty", "truncated", "array", "not UTF-8", "deep", "long integer"],
)
def test_malformed_body_gets_a_client_error(client: TestClient, body: bytes) -> None:
    response = client.post("/coach", content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


@pytest.mark.parametrize(
    "text",
    [
        "\x00",
        "nib:* & !(ink) <-> 'paper' \\ %s :name %(x)s {0}",
        "nib'); DELETE FROM answers; --",
        "😀" * 500,
        "\ufdfa" * 500,
        "ab" * 250,
        "nib الخط 書道 перо \u202e\u200d",
        "nib " + " ".join(f"unknown{index}x" for index in range(40)),
    ],
    ids=[
        "NUL",
        "operators",
        "SQL",
        "emoji",
        "ligatures",
        "one word",
        "scripts",
        "unknown words",
    ],
)
def test_any_text_in_any_field_gets_a_reply(client: TestClient, text: str) -> None:
    reply = ask_coach(
        client,
        question=text,
        system=text,
        messages=[{"role": "user", "text": text}, {"role": "coach", "text": text}],
        stroke={"name": text, "hand": text, "nib": text, "slantDeg": 55},
    )

    assert reply


@pytest.mark.parametrize(("extra_bytes", "status_code"), [(0, 200), (1, 413)])
def test_body_limit_is_64_kb(
    client: TestClient, extra_bytes: int, status_code: int
) -> None:
    body = json.dumps(build_request()).ljust(64 * 1024 + extra_bytes)

    response = client.post("/coach", content=body, headers=JSON_HEADERS)

    assert response.status_code == status_code


def test_body_limit_applies_without_content_length(client: TestClient) -> None:
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])

    assert (
        client.post("/coach", content=chunks, headers=JSON_HEADERS).status_code == 413
    )


def test_flood_gets_429_with_retry_after(settings: Settings) -> None:
    with open_client(settings, rate_limit_per_minute=2) as client:
        responses = [client.post("/coach", json=build_request()) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 60


def test_rate_limit_is_per_address(settings: Settings) -> None:
    app = create_app(settings.model_copy(update={"rate_limit_per_minute": 1}))
    with TestClient(app) as client:
        other_client = TestClient(app, client=("other-client", 1))
        other_client.app_state.update(client.app_state)
        ask_coach(client)

        assert other_client.post("/coach", json=build_request()).status_code == 200


def test_question_is_not_stored(client: TestClient, engine: Engine) -> None:
    rows_before = dump_tables(engine)

    ask_coach(client)

    assert dump_tables(engine) == rows_before


def test_question_and_address_are_not_logged(
    client: TestClient, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")

    ask_coach(client, question=f"{QUESTION} zanzibar")

    assert "answer_lexemes" in caplog.text
    assert "zanzibar" not in caplog.text
    assert "testclient" not in caplog.text
