import flask_migrate
import pytest

from .support.clients import get_error


def get_health(app):
    return app.test_client().get("/health")


def test_health_reports_ok(app):
    assert get_health(app).json == {
        "status": "ok",
        "database": "ok",
        "smtp": "ok",
        "oldestQueuedSeconds": None,
    }


def test_health_is_degraded_while_smtp_is_down(app, smtp):
    smtp.stop_listening()

    response = get_health(app)

    assert response.status_code == 200
    assert (response.json["status"], response.json["smtp"]) == ("degraded", "unavailable")


@pytest.mark.usefixtures("queued_message")
def test_health_is_degraded_by_an_old_queued_message(app, advance_clock):
    advance_clock(300)

    health = get_health(app).json

    assert health["status"] == "degraded"
    assert 300 < health["oldestQueuedSeconds"] < 400


def test_health_returns_503_without_the_database(app):
    with app.app_context():
        flask_migrate.downgrade(revision="base")

    assert get_error(get_health(app)) == (503, "database_unavailable")


def test_health_caches_the_smtp_probe(app, smtp):
    get_health(app)
    smtp.stop_listening()

    assert get_health(app).json["smtp"] == "ok"
