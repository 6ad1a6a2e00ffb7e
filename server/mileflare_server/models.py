"""Database tables. Every `*_at` column holds Unix time in seconds."""

from enum import StrEnum, auto
from uuid import uuid4

from sqlalchemy import Enum, ForeignKey, Index, MetaData, UniqueConstraint
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class MessageStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class FailureCode(StrEnum):
    EMERGENCY_NUMBER_UNSUPPORTED = auto()
    RECIPIENT_REJECTED = auto()
    MESSAGE_REJECTED = auto()
    MESSAGE_DELETED = auto()
    RETRIES_EXPIRED = auto()


def generate_id() -> str:
    """Return a random id. SQLite reuses integer ids, which a running task may still hold."""
    return uuid4().hex


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )


class Installation(Base):
    __tablename__ = "installations"

    id: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(index=True, unique=True)


class Message(Base):
    """One text for one recipient. This table is the durable queue."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint(
            "installation_id",
            "incident_id",
            "recipient_hash",
            "text_hash",
            name="uq_messages_idempotency_key",
        ),
        Index(None, "status", "next_attempt_at"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    installation_id: Mapped[str] = mapped_column(ForeignKey(Installation.id, ondelete="CASCADE"))
    incident_id: Mapped[str]
    recipient_hash: Mapped[str]
    text_hash: Mapped[str]
    # `recipient`, `mailbox` and `text` are empty unless the status is QUEUED.
    recipient: Mapped[str]
    mailbox: Mapped[str]
    text: Mapped[str]
    status: Mapped[MessageStatus] = mapped_column(Enum(MessageStatus, native_enum=False))
    error: Mapped[str | None]
    queued_at: Mapped[float]
    last_requested_at: Mapped[float]
    next_attempt_at: Mapped[float]
    lease_expires_at: Mapped[float | None]


class MessageUsage(Base):
    """One message counted against an installation's limits. It outlives a deleted incident."""

    __tablename__ = "message_usage"

    id: Mapped[int] = mapped_column(primary_key=True)
    installation_id: Mapped[str] = mapped_column(
        ForeignKey(Installation.id, ondelete="CASCADE"), index=True
    )
    recipient_hash: Mapped[str]
    created_at: Mapped[float]


class AddressUsage(Base):
    """The number of registrations from one client address. It refers to no installation."""

    __tablename__ = "address_usage"

    address_hash: Mapped[str] = mapped_column(primary_key=True)
    installation_count: Mapped[int]
    created_at: Mapped[float]
