"""Writes openapi.json from the route declarations. It needs no settings."""

import json
from pathlib import Path

from flask import Flask

from mileflare_server.api import init_api

OPENAPI_PATH = Path(__file__).with_name("openapi.json")


def render_openapi() -> str:
    return json.dumps(init_api(Flask(__name__)).spec.to_dict(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
