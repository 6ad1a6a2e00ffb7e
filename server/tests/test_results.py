import time
from threading import Timer

from mileflare_server.results import wait_for_result
from mileflare_server.tasks import requeue_due_messages

from .support.clients import run_job


def test_waiting_request_is_woken_by_a_worker_in_its_process(
    build_app, queued_message, monkeypatch
):
    app = build_app(redis_url=None)
    monkeypatch.setattr("mileflare_server.results.RESULT_TIMEOUT_SECONDS", 60)
    Timer(0.2, run_job, [app, requeue_due_messages]).start()
    start_time = time.monotonic()

    with app.app_context():
        assert wait_for_result(queued_message.id) == ("sent", None)

    assert time.monotonic() - start_time < 30


def test_waiting_request_reports_a_deleted_message_as_failed(app, client, queued_message):
    client.send_request("DELETE", "/me")

    with app.app_context():
        assert wait_for_result(queued_message.id) == ("failed", "message_deleted")
