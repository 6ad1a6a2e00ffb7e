"""Lets a request wait for the result of its message."""

import time
from threading import Event
from weakref import WeakValueDictionary

from sqlalchemy import bindparam, select

from .database import db
from .models import FailureCode, Message, MessageStatus
from .settings import get_settings

RESULT_TIMEOUT_SECONDS = 2
# A worker in another process cannot set this process's events, so the request polls instead.
REMOTE_WORKER_POLL_SECONDS = 0.15

SELECT_RESULT = select(Message.status, Message.error).where(Message.id == bindparam("message_id"))

result_events: WeakValueDictionary[str, Event] = WeakValueDictionary()


def wait_for_result(message_id: str) -> tuple[MessageStatus, str | None]:
    """Return the message's status and error once it is sent or failed, or at the timeout."""
    deadline = time.monotonic() + RESULT_TIMEOUT_SECONDS
    has_remote_worker = get_settings().redis_url is not None
    poll_seconds = REMOTE_WORKER_POLL_SECONDS if has_remote_worker else RESULT_TIMEOUT_SECONDS
    result_event = result_events.setdefault(message_id, Event())
    while True:
        result_event.clear()
        with db.engine.connect() as connection:
            row = connection.execute(SELECT_RESULT, {"message_id": message_id}).one_or_none()
        if row is None:
            return MessageStatus.FAILED, FailureCode.MESSAGE_DELETED
        remaining_seconds = deadline - time.monotonic()
        if row.status != MessageStatus.QUEUED or remaining_seconds <= 0:
            return row.status, row.error
        result_event.wait(min(poll_seconds, remaining_seconds))


def notify_waiting_requests(message_id: str) -> None:
    if result_event := result_events.get(message_id):
        result_event.set()
