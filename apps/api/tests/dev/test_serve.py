import socket

import pytest
from sqlalchemy import Engine

from app.config import Settings
from dev.databases import create_database_if_missing
from dev.serve import main
from tests.helpers import dump_tables


def test_unreachable_database_exits_with_one_line(
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        _, port = closed_socket.getsockname()
        monkeypatch.setenv(
            "DATABASE_URL", f"postgresql://user:secret@127.0.0.1:{port}/ductus"
        )

        with pytest.raises(SystemExit, match="set DATABASE_URL") as exit_info:
            main()

    assert "\n" not in str(exit_info.value)
    assert "secret" not in str(exit_info.value)


def test_existing_database_is_kept(settings: Settings, engine: Engine) -> None:
    create_database_if_missing(settings.database_url)

    assert all(dump_tables(engine))
