from fastapi.testclient import TestClient


def test_health_reports_ok_when_the_database_responds(client: TestClient) -> None:
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
