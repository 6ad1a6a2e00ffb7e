from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from mileflare_server.database import db
from write_openapi import OPENAPI_PATH, render_openapi


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()
