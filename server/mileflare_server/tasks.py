"""The Celery task that sends a message, and the functions that enqueue it."""

import logging
import time

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from . import message_queue
from .live_status import emit_status
from .mail import build_mail
from .models import FailureCode, Message, MessageStatus
from .results import notify_waiting_requests
from .settings import Settings, get_settings
from .smtp_client import get_smtp_client
from .smtp_errors import SmtpError

SEND_TASK_NAME = "send_message"
RETRY_WINDOW_SECONDS = 15 * 60
MEMORY_BROKER_OPTIONS = {"polling_interval": 0.01}
REDIS_BROKER_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5, "max_retries": 0}

logger = logging.getLogger(__name__)

# The messages that this process is sending. The scheduler renews their leases.
active_message_ids: set[str] = set()


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery(app.name, broker=settings.redis_url or "memory://localhost")
    # Other threads would otherwise get a default application, whose broker is AMQP on localhost.
    celery.set_default()
    celery.conf.update(
        broker_transport_options=(
            REDIS_BROKER_OPTIONS if settings.redis_url else MEMORY_BROKER_OPTIONS
        ),
        broker_connection_max_retries=None,
        task_default_queue=settings.queue_name,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_pool="threads",
        worker_concurrency=settings.smtp_connection_count,
        # At a prefetch limit, the in-memory broker's consumer stalls for 2 s.
        worker_prefetch_multiplier=0,
        worker_enable_remote_control=False,
    )

    @celery.task(name=SEND_TASK_NAME, shared=False, lazy=False)
    def run_send_task(message_id: str) -> None:
        with app.app_context():
            send_message(message_id)

    return celery


def enqueue_message(message_id: str) -> None:
    """Ask a worker to send the message. If the broker loses it, the scheduler asks again."""
    celery: Celery = current_app.extensions["celery"]
    try:
        celery.tasks[SEND_TASK_NAME].delay(message_id)
    except OperationalError as error:
        logger.warning("message %s not enqueued: %s", message_id, error)


def requeue_due_messages() -> None:
    """Enqueue retries, and messages whose task or worker was lost."""
    if len(active_message_ids) >= get_settings().smtp_connection_count:
        # Every thread is busy, so more tasks would only accumulate as duplicates.
        return
    for message_id in message_queue.list_due_message_ids():
        enqueue_message(message_id)


def send_message(message_id: str) -> None:
    message = message_queue.claim_message(message_id)
    if message is None:
        return
    if time.time() - message.last_requested_at > RETRY_WINDOW_SECONDS:
        finish_message(message, FailureCode.RETRIES_EXPIRED)
        return

    active_message_ids.add(message_id)
    try:
        get_smtp_client().send_mail(message.mailbox, build_mail(message, get_settings()))
    except SmtpError as error:
        logger.warning("message %s not accepted: %s", message_id, error)
        if error.failure_code is None:
            message_queue.schedule_retry(message_id)
        else:
            finish_message(message, error.failure_code)
    else:
        finish_message(message, error=None)
    finally:
        active_message_ids.discard(message_id)


def finish_message(message: Message, error: FailureCode | None) -> None:
    status = MessageStatus.FAILED if error else MessageStatus.SENT
    message_queue.record_result(message.id, status, error)
    logger.info("message %s finished: %s", message.id, error or status)
    notify_waiting_requests(message.id)
    emit_status(message, status, error)
