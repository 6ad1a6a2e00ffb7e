"""Daily limits. None is shared between registered installations.

Each function runs in its caller's transaction, which an ApiError rolls back.
"""

import hashlib
import time
from http import HTTPStatus
from ipaddress import IPv4Address, IPv6Network, ip_address

from flask import request
from sqlalchemy import bindparam, distinct, func, insert, select, text

from .database import db
from .errors import ApiError
from .models import MessageUsage
from .settings import get_settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

SELECT_USAGE_COUNTS = select(
    func.count(),
    func.count(distinct(MessageUsage.recipient_hash)).filter(
        MessageUsage.recipient_hash != bindparam("recipient_hash")
    ),
).where(MessageUsage.installation_id == bindparam("installation_id"))
INSERT_USAGE = insert(MessageUsage)
UPSERT_ADDRESS_USAGE = text("""
    INSERT INTO address_usage (address_hash, installation_count, created_at)
    VALUES (:address_hash, 1, :now)
    ON CONFLICT (address_hash)
    DO UPDATE SET installation_count = address_usage.installation_count + 1
    RETURNING installation_count
""")


def count_message(installation_id: str, recipient_hash: str) -> None:
    """Count a new message against the installation's limits."""
    settings = get_settings()
    connection = db.session.connection()
    usage = {"installation_id": installation_id, "recipient_hash": recipient_hash}
    message_count, other_recipient_count = connection.execute(SELECT_USAGE_COUNTS, usage).one()
    if message_count >= settings.max_messages_per_day:
        message = f"limit of {settings.max_messages_per_day} messages in 24 hours reached"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "message_limit_exceeded", message)
    if other_recipient_count >= settings.max_recipients_per_day:
        message = f"limit of {settings.max_recipients_per_day} recipients in 24 hours reached"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "recipient_limit_exceeded", message)
    connection.execute(INSERT_USAGE, {**usage, "created_at": time.time()})


def count_registration() -> None:
    """Count a new installation against the limit of the request's client address."""
    limit = get_settings().max_installations_per_address
    address_hash = hashlib.sha256(get_client_network().encode()).hexdigest()
    installation_count = db.session.scalar(
        UPSERT_ADDRESS_USAGE, {"address_hash": address_hash, "now": time.time()}
    )
    if installation_count > limit:
        message = f"limit of {limit} new installations from one address in 24 hours reached"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "installation_limit_exceeded", message)


def get_client_network() -> str:
    """Return the client's IPv4 address, or its /64 network: an IPv6 subscriber owns all of it."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
