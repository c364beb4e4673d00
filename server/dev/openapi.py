"""Writes openapi.json from the product's routes. It needs no database."""

import json

from dev.main import create_dev_adapters
from dev.settings import SERVER_DIRECTORY, DevSettings
from motoboli.app import create_app

if __name__ == "__main__":
    settings = DevSettings()
    schema = create_app(settings, create_dev_adapters(settings)).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(schema, indent=2) + "\n")
