"""Tells an installation, over Socket.IO, that one of its messages is sent or failed."""

from collections.abc import Iterable
from http import HTTPStatus
from threading import Semaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room

from .auth import parse_token
from .errors import ApiError, handle_http_error
from .installations import find_installation_id
from .models import FailureCode, Message, MessageStatus
from .request_parser import MAX_BODY_BYTES
from .schemas import SmsStatusEventSchema
from .settings import Settings


def init_live_status(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        # This mode works both on gunicorn's greenlets and on a Celery process's threads.
        async_mode="threading",
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The token is in the handshake, not a cookie, so an origin check would protect nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_BODY_BYTES,
        message_queue=settings.redis_url,
        channel=settings.queue_name,
    )
    socketio.on_event("connect", authenticate_socket)


def authenticate_socket(auth: object = None) -> bool:
    token = parse_token(auth.get("token")) if isinstance(auth, dict) else None
    installation_id = find_installation_id(token) if token else None
    if installation_id is None:
        return False
    join_room(installation_id)
    return True


def emit_status(message: Message, status: MessageStatus, error: FailureCode | None) -> None:
    event = {
        "incident_id": message.incident_id,
        "recipient": message.recipient,
        "status": status,
        "error": error,
    }
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit("sms_status", SmsStatusEventSchema().dump(event), to=message.installation_id)


def limit_sockets(wsgi_app: WSGIApplication, max_socket_count: int) -> WSGIApplication:
    """Cap open sockets, authenticated or not, so that connections remain for POST /sms."""
    semaphore = Semaphore(max_socket_count)

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return wsgi_app(environ, start_response)
        if not semaphore.acquire(blocking=False):
            message = f"limit of {max_socket_count} open sockets reached"
            error = ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "socket_limit_exceeded", message)
            return handle_http_error(error)(environ, start_response)
        try:
            # This call returns when the socket closes.
            return wsgi_app(environ, start_response)
        finally:
            semaphore.release()

    return handle_request
