from pathlib import Path

import pytest

from mileflare_server.location_routes import blueprint

PAGE_FILES = sorted(Path(blueprint.static_folder).iterdir())


def test_location_page_is_served_without_a_token(app):
    response = app.test_client().get("/l", buffered=True)

    assert (response.status_code, response.mimetype) == (200, "text/html")
    assert "Set-Cookie" not in response.headers


@pytest.mark.parametrize("path", ["/l", "/l/page.js", "/l/logo.svg"])
def test_location_page_has_a_strict_content_security_policy(app, path):
    policy = app.test_client().get(path, buffered=True).headers["Content-Security-Policy"]

    directives = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert directives["default-src"] == directives["frame-ancestors"] == "'none'"
    assert directives["script-src"] == directives["style-src"] == "'self'"


def test_location_page_is_under_30_kb_uncompressed():
    assert sum(path.stat().st_size for path in PAGE_FILES) < 30_000
