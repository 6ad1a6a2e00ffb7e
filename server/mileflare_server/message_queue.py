"""The worker side of the queue. Each function is one transaction."""

import time
from collections.abc import Collection, Sequence

from sqlalchemy import and_, bindparam, or_, select, update

from .database import db
from .models import FailureCode, Message, MessageStatus
from .settings import get_settings

REQUEUE_BATCH_SIZE = 1000

IS_DUE = and_(
    Message.status == MessageStatus.QUEUED,
    Message.next_attempt_at <= bindparam("now"),
    or_(Message.lease_expires_at.is_(None), Message.lease_expires_at <= bindparam("now")),
)
SELECT_DUE_IDS = (
    select(Message.id).where(IS_DUE).order_by(Message.next_attempt_at).limit(REQUEUE_BATCH_SIZE)
)
UPDATE_MESSAGE = update(Message).where(Message.id == bindparam("message_id"))
CLAIM_MESSAGE = (
    UPDATE_MESSAGE.where(IS_DUE).values(lease_expires_at=bindparam("expires_at")).returning(Message)
)


def list_due_message_ids(due_at: float) -> Sequence[str]:
    with db.engine.connect() as connection:
        return connection.scalars(SELECT_DUE_IDS, {"now": due_at}).all()


def claim_message(message_id: str) -> Message | None:
    """Lease the message if it is due. Of any concurrent callers, only one gets the row."""
    now = time.time()
    expires_at = now + get_settings().lease_seconds
    parameters = {"message_id": message_id, "now": now, "expires_at": expires_at}
    with db.engine.begin() as connection:
        row = connection.execute(CLAIM_MESSAGE, parameters).mappings().one_or_none()
    return Message(**row) if row else None


def renew_leases(message_ids: Collection[str]) -> None:
    with db.engine.begin() as connection:
        connection.execute(
            update(Message)
            .where(Message.id.in_(message_ids), Message.lease_expires_at.is_not(None))
            .values(lease_expires_at=time.time() + get_settings().lease_seconds)
        )


def schedule_retry(message_id: str) -> None:
    release_message(message_id, next_attempt_at=time.time() + get_settings().retry_delay_seconds)


def record_result(message_id: str, status: MessageStatus, error: FailureCode | None) -> None:
    """Store the final status, and erase the text and the recipient."""
    release_message(message_id, status=status, error=error, recipient="", mailbox="", text="")


def release_message(message_id: str, **column_values: object) -> None:
    with db.engine.begin() as connection:
        connection.execute(
            UPDATE_MESSAGE, {"message_id": message_id, "lease_expires_at": None, **column_values}
        )
