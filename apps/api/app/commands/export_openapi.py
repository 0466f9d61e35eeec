import json

from app.config import API_DIRECTORY
from app.main import create_app

OPENAPI_PATH = API_DIRECTORY / "openapi.json"


def export_openapi() -> None:
    OPENAPI_PATH.write_text(json.dumps(create_app().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
