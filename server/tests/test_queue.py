import socket

import pytest

from mileflare_server.message_queue import claim_message
from mileflare_server.tasks import requeue_due_messages

from .support.clients import QUEUED, TEXT, AppClient, run_job
from .support.network import LOOPBACK


def test_message_is_claimed_again_only_after_its_lease_expires(app, queued_message, advance_clock):
    with app.app_context():
        assert claim_message(queued_message.id) is not None
        assert claim_message(queued_message.id) is None
        advance_clock(10)
        assert claim_message(queued_message.id) is not None


@pytest.fixture
def pending_tasks(app, monkeypatch):
    """Collect enqueued tasks as callables, in order, instead of running them."""
    tasks = []
    monkeypatch.setattr(
        "mileflare_server.tasks.enqueue_task",
        lambda name, argument: tasks.append(app.extensions["celery"].tasks[name].s(argument)),
    )
    return tasks


def test_backlog_is_not_enqueued_twice(app, client, pending_tasks):
    client.post_sms(text="First.")
    run_job(app, requeue_due_messages)
    client.post_sms(text="Second.")
    client.post_sms(text="Second.")

    for task in pending_tasks:
        task()

    assert [task.name for task in pending_tasks].count("send_message") == 2


def test_retry_is_enqueued_once_behind_a_backlog(app, queued_message, pending_tasks, advance_clock):
    run_job(app, requeue_due_messages)
    advance_clock(3)
    run_job(app, requeue_due_messages)

    for task in pending_tasks:
        task()

    assert [task.args for task in pending_tasks[2:]] == [(queued_message.id,)]


def test_message_is_stored_while_redis_is_down(build_app, app, smtp):
    with socket.socket() as refusing_socket:
        refusing_socket.bind((LOOPBACK, 0))
        _, port = refusing_socket.getsockname()
        disconnected_app = build_app(redis_url=f"redis://{LOOPBACK}:{port}")
        disconnected_app.extensions["celery"].conf.task_always_eager = False
        assert AppClient(disconnected_app).post_sms().json == QUEUED

    run_job(app, requeue_due_messages)

    assert smtp.get_texts() == [TEXT]
