"""The worker side of the queue. Each function is one transaction."""

import time
from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, and_, or_, select, update

from .database import db
from .models import FailureCode, Message, MessageStatus
from .settings import get_settings

REQUEUE_BATCH_SIZE = 1000


def build_due_condition(now: float) -> ColumnElement[bool]:
    return and_(
        Message.status == MessageStatus.QUEUED,
        Message.next_attempt_at <= now,
        or_(Message.lease_expires_at.is_(None), Message.lease_expires_at <= now),
    )


def list_due_message_ids() -> Sequence[str]:
    with db.engine.connect() as connection:
        return connection.scalars(
            select(Message.id)
            .where(build_due_condition(time.time()))
            .order_by(Message.next_attempt_at)
            .limit(REQUEUE_BATCH_SIZE)
        ).all()


def claim_message(message_id: str) -> Message | None:
    """Lease the message if it is due. Of any concurrent callers, only one gets the row."""
    now = time.time()
    message = db.session.scalar(
        update(Message)
        .where(Message.id == message_id, build_due_condition(now))
        .values(lease_expires_at=now + get_settings().lease_seconds)
        .returning(Message)
    )
    db.session.commit()
    return message


def renew_leases(message_ids: Collection[str]) -> None:
    update_messages(
        and_(Message.id.in_(message_ids), Message.lease_expires_at.is_not(None)),
        lease_expires_at=time.time() + get_settings().lease_seconds,
    )


def schedule_retry(message_id: str) -> None:
    update_messages(
        Message.id == message_id,
        next_attempt_at=time.time() + get_settings().retry_delay_seconds,
        lease_expires_at=None,
    )


def record_result(message_id: str, status: MessageStatus, error: FailureCode | None) -> None:
    """Store the final status, and erase the text and the recipient."""
    update_messages(
        Message.id == message_id,
        status=status,
        error=error,
        recipient="",
        mailbox="",
        text="",
        lease_expires_at=None,
    )


def update_messages(condition: ColumnElement[bool], **values: object) -> None:
    with db.engine.begin() as connection:
        connection.execute(update(Message).where(condition).values(values))
