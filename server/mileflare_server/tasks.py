"""The Celery application, its two tasks and the functions that enqueue them."""

import logging
import time

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from .message_queue import list_due_message_ids
from .sending import send_message
from .settings import Settings

SEND_TASK_NAME = "send_message"
REQUEUE_TASK_NAME = "requeue_due_messages"
MEMORY_BROKER_OPTIONS = {"polling_interval": 0.01}
REDIS_BROKER_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5, "max_retries": 0}

logger = logging.getLogger(__name__)


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery(app.name, broker=settings.redis_url or "memory://localhost")
    # Other threads would otherwise get a default application, whose broker is AMQP on localhost.
    celery.set_default()
    redis_options = {**REDIS_BROKER_OPTIONS, "global_keyprefix": f"{settings.queue_name}:"}
    celery.conf.update(
        broker_transport_options=redis_options if settings.redis_url else MEMORY_BROKER_OPTIONS,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Otherwise Celery builds its unused result backend again for each greenlet.
        result_backend_thread_safe=True,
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

    @celery.task(name=REQUEUE_TASK_NAME, shared=False, lazy=False)
    def run_requeue_task(requested_at: float) -> None:
        if time.time() - requested_at > settings.queue_poll_seconds:
            # A newer task is in the queue already, and would enqueue the same messages.
            return
        with app.app_context():
            for message_id in list_due_message_ids(requested_at):
                enqueue_message(message_id)

    return celery


def enqueue_message(message_id: str) -> None:
    enqueue_task(SEND_TASK_NAME, message_id)


def requeue_due_messages() -> None:
    """Enqueue retries, and messages whose task or worker was lost.

    The search is itself a task, so it runs after every earlier send task: a message that is
    still unclaimed then has no task, and a backlog is never enqueued twice.
    """
    enqueue_task(REQUEUE_TASK_NAME, time.time())


def enqueue_task(task_name: str, argument: object) -> None:
    celery: Celery = current_app.extensions["celery"]
    try:
        celery.tasks[task_name].delay(argument)
    except OperationalError as error:
        # Nothing is lost: the messages are committed, and are requeued when the broker is back.
        logger.warning("%s(%s) not enqueued: %s", task_name, argument, error)
