"""Delivery through real gunicorn and Celery processes."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import requests

from .support.clients import QUEUED, SENT, TEXT, HttpClient
from .support.network import wait_until


def test_50_concurrent_identical_requests_send_one_mail(deployment, smtp):
    base_url, client = deployment.start_server(), HttpClient()

    with ThreadPoolExecutor(50) as executor:
        results = list(executor.map(client.post_sms, [base_url] * 50))
    wait_until(lambda: client.post_sms(base_url) == SENT)

    assert all(result in (QUEUED, SENT) for result in results)
    assert (smtp.attempt_count, smtp.get_texts()) == (1, [TEXT])


def test_send_that_outlasts_its_lease_is_not_duplicated(deployment, smtp):
    deployment.settings |= {"lease_seconds": 3, "smtp_timeout_seconds": 60}
    base_url, client = deployment.start_server(), HttpClient()
    smtp.is_paused = True

    assert client.post_sms(base_url) == QUEUED
    time.sleep(2)
    smtp.is_paused = False
    wait_until(lambda: client.post_sms(base_url) == SENT)

    assert (smtp.attempt_count, smtp.get_texts()) == (1, [TEXT])


def test_queued_message_is_sent_when_smtp_is_back(deployment, smtp):
    base_url = deployment.start_server()
    smtp.stop_listening()
    assert HttpClient().post_sms(base_url) == QUEUED

    smtp.start_listening()
    wait_until(lambda: smtp.mails)

    assert smtp.get_texts() == [TEXT]


def post_until_disconnected(base_url, statuses):
    client = HttpClient()
    with suppress(requests.RequestException):
        while True:
            text = str(uuid4())
            statuses[text] = client.post_sms(base_url, text=text)["status"]


def test_sigkill_under_load_loses_no_acknowledged_message(deployment, smtp):
    deployment.settings |= {"lease_seconds": 2, "smtp_connection_count": 8}
    base_url = deployment.start_server()
    statuses = {}
    with ThreadPoolExecutor(24) as executor:
        for _ in range(24):
            executor.submit(post_until_disconnected, base_url, statuses)
        try:
            wait_until(lambda: list(statuses.values()).count("sent") >= 50)
            # Leaves some messages in the middle of a send, and others waiting in the broker.
            smtp.is_paused = True
            wait_until(lambda: list(statuses.values()).count("queued") >= 24)
        finally:
            deployment.kill_processes()
    smtp.stop_listening()
    assert statuses.keys() - set(smtp.get_texts())

    smtp.is_paused = False
    smtp.start_listening()
    deployment.start_server()

    wait_until(lambda: statuses.keys() <= set(smtp.get_texts()))
    texts = smtp.get_texts()
    assert all(texts.count(text) == 1 for text, status in statuses.items() if status == "sent")


def test_sigterm_stops_the_server_without_an_error(deployment):
    HttpClient().post_sms(deployment.start_server())

    for process in deployment.processes:
        process.terminate()

    assert {process.wait(timeout=60) for process in deployment.processes} == {0}
    assert "Traceback" not in deployment.read_log()
