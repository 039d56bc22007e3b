import json
from pathlib import Path

from dev.adapters import FakeAdapters
from dev.database import DEFAULT_DATABASE_URL
from dev.settings import build_dev_settings
from nyas.app import create_app

SERVER_DIRECTORY = Path(__file__).parents[1]
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    app = create_app(build_dev_settings(DEFAULT_DATABASE_URL), FakeAdapters())
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n")
