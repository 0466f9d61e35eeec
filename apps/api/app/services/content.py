import json
from pathlib import Path

from pydantic.alias_generators import to_camel

from app.schemas.content import Content, HandFile


def read_content(content_directory: Path) -> Content:
    """Read and validate the JSON files that the app bundles too."""
    coach_directory = content_directory / "coach"
    if not coach_directory.is_dir():
        raise FileNotFoundError(
            f"CONTENT_DIRECTORY={content_directory} has no coach directory; "
            "expected a copy of packages/content/data"
        )
    hand_files = [
        HandFile.model_validate_json(path.read_bytes())
        for path in sorted(content_directory.glob("hands/*.json"))
    ]
    coach_files = {
        to_camel(path.stem.replace("-", "_")): json.loads(path.read_bytes())
        for path in coach_directory.glob("*.json")
    }
    return Content.model_validate(
        {
            **coach_files,
            "hands": [file.hand for file in hand_files],
            "strokes": [stroke for file in hand_files for stroke in file.strokes],
            "answers": [
                answer
                for path in sorted(coach_directory.glob("answers/*.json"))
                for answer in json.loads(path.read_bytes())
            ],
        }
    )
