"""Deletes records on request and by age."""

import time

from sqlalchemy import delete

from .auth import Token
from .database import db, erase_deleted_bytes, truncate_wal
from .installations import find_installation_id
from .models import AddressUsage, Installation, Message, MessageUsage

MESSAGE_RETENTION_SECONDS = 48 * 3600
USAGE_RETENTION_SECONDS = 24 * 3600


def delete_installation(token: Token) -> None:
    """Delete the installation and, by cascade, its messages and their usage counts."""
    installation_id = find_installation_id(token)
    if installation_id is None:
        return
    db.session.execute(delete(Installation).filter_by(id=installation_id))
    db.session.commit()
    erase_deleted_bytes()


def delete_incident_messages(token: Token, incident_id: str) -> None:
    db.session.execute(
        delete(Message).filter_by(
            installation_id=find_installation_id(token), incident_id=incident_id
        )
    )
    db.session.commit()


def purge_expired_records() -> None:
    """Delete old messages, and old usage counts, which is what ends a limit's 24 hours."""
    now = time.time()
    db.session.execute(delete(Message).where(Message.queued_at < now - MESSAGE_RETENTION_SECONDS))
    for model in (MessageUsage, AddressUsage):
        db.session.execute(delete(model).where(model.created_at < now - USAGE_RETENTION_SECONDS))
    db.session.commit()
    truncate_wal()
