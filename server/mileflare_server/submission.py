"""The request side of the queue: stores a message once, and waits for its result."""

import time

from sqlalchemy import or_, select

from .auth import Token
from .database import db
from .installations import lock_installation
from .limits import count_message
from .models import FailureCode, Message, MessageStatus

RESULT_TIMEOUT_SECONDS = 2
INITIAL_POLL_SECONDS = 0.05
POLL_BACKOFF_FACTOR = 1.5


def submit_message(
    token: Token, incident_id: str, recipient: str, mailbox: str, text: str
) -> Message:
    """Commit the message as queued, unless it is sent already, and return its row."""
    # With the lock, concurrent requests can neither store a message twice nor exceed a limit.
    installation_id = lock_installation(token)
    recipient_hash = token.compute_hmac(recipient)
    text_hash = token.compute_hmac(text)
    message = find_reusable_message(installation_id, incident_id, recipient_hash, text_hash)
    if message is None:
        count_message(installation_id, recipient_hash)
        message = Message(
            installation_id=installation_id, incident_id=incident_id, recipient_hash=recipient_hash
        )
        db.session.add(message)

    message.last_requested_at = time.time()
    if message.status not in (MessageStatus.QUEUED, MessageStatus.SENT):
        message.recipient, message.mailbox = recipient, mailbox
        message.text, message.text_hash = text, text_hash
        message.status, message.error = MessageStatus.QUEUED, None
        message.queued_at = message.next_attempt_at = message.last_requested_at
    db.session.commit()
    return message


def find_reusable_message(
    installation_id: str, incident_id: str, recipient_hash: str, text_hash: str
) -> Message | None:
    """Return the row with this idempotency key, or else a failed one for the same recipient.

    After a failure the app retries with its newest location in the text. Reusing the failed row
    keeps those retries from using up the installation's message limit.
    """
    has_same_text = Message.text_hash == text_hash
    return db.session.scalar(
        select(Message)
        .filter_by(
            installation_id=installation_id, incident_id=incident_id, recipient_hash=recipient_hash
        )
        .where(or_(has_same_text, Message.status == MessageStatus.FAILED))
        .order_by(has_same_text.desc())
        .limit(1)
    )


def wait_for_result(message_id: str) -> tuple[MessageStatus, str | None]:
    """Return the message's status and error once it is sent or failed, or at the timeout.

    The worker may be on another machine, so this polls the database.
    """
    deadline = time.monotonic() + RESULT_TIMEOUT_SECONDS
    poll_seconds = INITIAL_POLL_SECONDS
    query = select(Message.status, Message.error).where(Message.id == message_id)
    while True:
        with db.engine.connect() as connection:
            row = connection.execute(query).one_or_none()
        if row is None:
            return MessageStatus.FAILED, FailureCode.MESSAGE_DELETED
        remaining_seconds = deadline - time.monotonic()
        if row.status != MessageStatus.QUEUED or remaining_seconds <= 0:
            return row.status, row.error
        time.sleep(min(poll_seconds, remaining_seconds))
        poll_seconds *= POLL_BACKOFF_FACTOR
