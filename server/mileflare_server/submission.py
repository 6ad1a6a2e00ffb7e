"""The request side of the queue: stores each message once."""

import time

from sqlalchemy import bindparam, or_, select

from .auth import Token
from .database import db
from .installations import lock_installation
from .limits import count_message
from .models import Message, MessageStatus
from .tasks import enqueue_message

HAS_SAME_TEXT = Message.text_hash == bindparam("text_hash")
# The row with the request's idempotency key, or else a failed row for the same recipient. After a
# failure the app retries with its newest location in the text, which must not use up its limit.
SELECT_REUSABLE_MESSAGE = (
    select(Message)
    .where(
        Message.installation_id == bindparam("installation_id"),
        Message.incident_id == bindparam("incident_id"),
        Message.recipient_hash == bindparam("recipient_hash"),
        or_(HAS_SAME_TEXT, Message.status == MessageStatus.FAILED),
    )
    .order_by(HAS_SAME_TEXT.desc())
    .limit(1)
    .with_for_update()
)


def submit_message(token: Token, incident_id: str, recipient: str, mailbox: str, text: str) -> str:
    """Commit and enqueue the message, unless it is queued or sent already. Return its id."""
    # With the lock, concurrent requests can neither store a message twice nor exceed a limit.
    installation_id = lock_installation(token)
    key = {
        "installation_id": installation_id,
        "incident_id": incident_id,
        "recipient_hash": token.compute_hmac(recipient),
        "text_hash": token.compute_hmac(text),
    }
    message = db.session.scalar(SELECT_REUSABLE_MESSAGE, key)
    if message is None:
        count_message(installation_id, key["recipient_hash"])
        message = Message(**key)
        db.session.add(message)

    message.last_requested_at = time.time()
    needs_task = message.status not in (MessageStatus.QUEUED, MessageStatus.SENT)
    if needs_task:
        message.recipient, message.mailbox = recipient, mailbox
        message.text, message.text_hash = text, key["text_hash"]
        message.status, message.error = MessageStatus.QUEUED, None
        message.queued_at = message.next_attempt_at = message.last_requested_at
    db.session.commit()
    if needs_task:
        enqueue_message(message.id)
    return message.id
