"""One attempt at sending a message."""

import logging
import time

from . import message_queue
from .live_status import emit_status
from .mail import build_mail
from .models import FailureCode, Message, MessageStatus
from .results import notify_waiting_requests
from .settings import get_settings
from .smtp_client import get_smtp_client
from .smtp_errors import SmtpError

RETRY_WINDOW_SECONDS = 15 * 60

logger = logging.getLogger(__name__)

# The messages that this process is sending. The scheduler renews their leases.
active_message_ids: set[str] = set()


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
