import pytest

from mileflare_server.models import Message
from mileflare_server.tasks import requeue_due_messages

from .support.clients import QUEUED, SENT, TEXT, AppClient, list_rows, run_job
from .support.smtp_listener import DROP_CONNECTION


@pytest.mark.parametrize(
    ("command", "reply"),
    [
        ("MAIL", "421 Shutting down"),
        ("MAIL", "550 Sender not registered"),
        ("RCPT", "450 Mailbox busy"),
        ("DATA", "451 Try again later"),
        ("MAIL", DROP_CONNECTION),
        ("DATA", DROP_CONNECTION),
    ],
)
def test_temporary_failure_is_retried(app, client, smtp, advance_clock, command, reply):
    smtp.replies[command] = reply
    assert client.post_sms().json == QUEUED

    smtp.replies.clear()
    advance_clock(3)
    run_job(app, requeue_due_messages)

    assert smtp.get_texts() == [TEXT]


@pytest.mark.parametrize(
    ("command", "reply", "expected_error"),
    [
        ("RCPT", "550 5.1.1 No such user", "recipient_rejected"),
        ("RCPT", "553 Invalid number", "recipient_rejected"),
        ("RCPT", "550 5.7.1 Blocked by policy", "message_rejected"),
        ("RCPT", "550 Relay not permitted", "message_rejected"),
        ("RCPT", "552 Out of credit", "message_rejected"),
        ("DATA", "554 Content refused", "message_rejected"),
    ],
)
def test_rejection_fails_without_a_retry(
    app, client, smtp, advance_clock, command, reply, expected_error
):
    smtp.replies[command] = reply

    response = client.post_sms()
    advance_clock(60)
    run_job(app, requeue_due_messages)

    assert response.json == {"status": "failed", "error": expected_error}
    assert smtp.attempt_count == 1


def test_repeated_request_requeues_a_failed_message(client, smtp):
    smtp.replies["DATA"] = "554 Out of credit"
    client.post_sms()
    smtp.replies.clear()

    assert client.post_sms().json == SENT
    assert smtp.get_texts() == [TEXT]


def test_retry_waits_for_the_retry_delay(build_app, smtp):
    client = AppClient(build_app(retry_delay_seconds=600))
    smtp.replies["DATA"] = "451 Try again later"
    client.post_sms()

    client.post_sms()
    run_job(client.app, requeue_due_messages)

    assert smtp.attempt_count == 1


@pytest.mark.usefixtures("queued_message")
def test_retries_expire_15_minutes_after_the_request(app, smtp, advance_clock):
    advance_clock(15 * 60 + 1)

    run_job(app, requeue_due_messages)

    [message] = list_rows(app, Message)
    assert (message.status, message.error, message.text) == ("failed", "retries_expired", "")
    assert smtp.mails == []


def test_repeated_request_extends_the_retry_window(app, client, smtp, advance_clock):
    smtp.stop_listening()
    client.post_sms()
    advance_clock(13 * 60)
    client.post_sms()
    advance_clock(13 * 60)
    smtp.start_listening()

    run_job(app, requeue_due_messages)

    assert smtp.get_texts() == [TEXT]
