import logging
import time
from http import HTTPStatus
from threading import Lock

from flask import current_app
from flask_smorest import Blueprint
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from .database import db
from .errors import ApiError
from .models import Message, MessageStatus
from .schemas import HealthSchema
from .smtp_client import get_smtp_client
from .smtp_errors import SmtpError

SMTP_PROBE_CACHE_SECONDS = 10
MAX_HEALTHY_QUEUE_SECONDS = 10

logger = logging.getLogger(__name__)
blueprint = Blueprint("health", __name__)


class SmtpProbe:
    """Caches its result, so that anonymous requests cannot flood the mail server."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._expires_at = 0.0
        self._is_available = False

    def is_available(self) -> bool:
        with self._lock:
            if time.monotonic() >= self._expires_at:
                self._is_available = check_smtp()
                self._expires_at = time.monotonic() + SMTP_PROBE_CACHE_SECONDS
            return self._is_available


def check_smtp() -> bool:
    try:
        get_smtp_client().check_connection()
    except SmtpError as error:
        logger.warning("SMTP health check failed: %s", error)
        return False
    return True


def get_oldest_queued_seconds() -> float | None:
    query = select(func.min(Message.queued_at)).where(Message.status == MessageStatus.QUEUED)
    with db.engine.connect() as connection:
        queued_at = connection.scalar(query)
    return None if queued_at is None else round(time.time() - queued_at, 1)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> dict[str, object]:
    """Report the database, the mail server and the age of the oldest queued message

    The status code is 503 only if the database is unavailable: without its mail server, this
    server still queues messages and must stay in the load balancer.
    """
    try:
        oldest_queued_seconds = get_oldest_queued_seconds()
    except SQLAlchemyError:
        logger.exception("database health check failed")
        message = "the database is unreachable or not migrated"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", message) from None
    is_smtp_available = current_app.extensions["smtp_probe"].is_available()
    is_queue_delayed = (oldest_queued_seconds or 0) > MAX_HEALTHY_QUEUE_SECONDS
    return {
        "status": "ok" if is_smtp_available and not is_queue_delayed else "degraded",
        "database": "ok",
        "smtp": "ok" if is_smtp_available else "unavailable",
        "oldest_queued_seconds": oldest_queued_seconds,
    }
