"""Two web processes and two workers that share PostgreSQL and Redis."""

import os
from concurrent.futures import ThreadPoolExecutor

import pytest

from .support.clients import TEXT, HttpClient
from .support.deployment import kill_process_group
from .support.network import wait_until

pytestmark = pytest.mark.skipif(
    not (os.environ.get("TEST_DATABASE_URL") and os.environ.get("TEST_REDIS_URL")),
    reason="requires TEST_DATABASE_URL and TEST_REDIS_URL",
)


def test_two_web_processes_and_two_workers_send_each_message_once(deployment, smtp, open_socket):
    deployment.settings |= {"smtp_connection_count": 1, "smtp_timeout_seconds": 60}
    deployment.start_worker()
    deployment.start_worker()
    base_urls = [deployment.start_web(), deployment.start_web()]
    client = HttpClient()
    client.register_token(base_urls[0])
    event_lists = [open_socket(base_url, {"token": client.token}) for base_url in base_urls]
    texts = [f"Text {index:02}." for index in range(25)]

    smtp.is_paused = True
    with ThreadPoolExecutor(50) as executor:
        futures = [
            executor.submit(client.post_sms, base_url, text=text)
            for text in texts
            for base_url in base_urls
        ]
        # Each worker has one thread, so two paused sends prove that both take part.
        wait_until(lambda: smtp.attempt_count == 2)
        smtp.is_paused = False
    wait_until(lambda: all(len(events) == len(texts) for events in event_lists))

    assert all(future.result()["error"] is None for future in futures)
    assert sorted(smtp.get_texts()) == texts


def test_second_worker_sends_the_message_of_a_killed_worker(deployment, smtp):
    deployment.settings |= {"lease_seconds": 2}
    first_worker = deployment.start_worker()
    smtp.is_paused = True
    HttpClient().post_sms(deployment.start_web())
    wait_until(lambda: smtp.attempt_count)

    kill_process_group(first_worker)
    deployment.start_worker()
    smtp.is_paused = False
    wait_until(lambda: smtp.mails)

    assert (smtp.attempt_count, smtp.get_texts()) == (2, [TEXT])
