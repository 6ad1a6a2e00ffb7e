"""Periodic jobs. Every worker runs all of them, so no process is a single point of failure."""

import logging
import time
from collections.abc import Callable
from threading import Thread

from flask import Flask

from .database import erase_deleted_bytes
from .message_queue import renew_leases
from .retention import purge_expired_records
from .sending import active_message_ids
from .settings import Settings
from .tasks import requeue_due_messages

PURGE_INTERVAL_SECONDS = 60
ERASE_INTERVAL_SECONDS = 3600

logger = logging.getLogger(__name__)


def start_scheduler(app: Flask, settings: Settings) -> None:
    """Run each job now and then at its interval, until the process exits."""
    for job, interval_seconds in (
        (renew_active_leases, settings.queue_poll_seconds),
        (requeue_due_messages, settings.queue_poll_seconds),
        (purge_expired_records, PURGE_INTERVAL_SECONDS),
        (erase_deleted_bytes, ERASE_INTERVAL_SECONDS),
    ):
        Thread(target=repeat_job, args=(app, job, interval_seconds), daemon=True).start()


def repeat_job(app: Flask, job: Callable[[], None], interval_seconds: float) -> None:
    while True:
        try:
            with app.app_context():
                job()
        except Exception:
            logger.exception("%s failed; next run in %s s", job.__name__, interval_seconds)
        time.sleep(interval_seconds)


def renew_active_leases() -> None:
    """Keep slow sends leased, which lets a dead worker's leases be short."""
    if message_ids := active_message_ids.copy():
        renew_leases(message_ids)
