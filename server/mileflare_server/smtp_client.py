"""Sends mail over a pool of reused SMTP connections."""

import smtplib
import ssl
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from queue import Empty, LifoQueue
from typing import cast

from flask import current_app

from .settings import Settings
from .smtp_errors import SmtpError, is_disconnection

# A firewall drops an idle connection silently, and detecting that costs a full timeout.
MAX_IDLE_SECONDS = 60
OK_CODE = 250

SmtpOperation = Callable[[smtplib.SMTP], object]


class SmtpClient:
    """Thread-safe. It opens at most one connection for each concurrent caller."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        self._idle_connections: LifoQueue[tuple[smtplib.SMTP, float]] = LifoQueue()

    def send_mail(self, mailbox: str, mail: bytes) -> None:
        """Return once the server has accepted `mail`, or raise SmtpError."""
        sender = self._settings.mail_from
        self._run_operation(lambda connection: connection.sendmail(sender, [mailbox], mail))

    def check_connection(self) -> None:
        """Raise SmtpError unless the server answers on an authenticated connection."""
        self._run_operation(send_noop)

    def _run_operation(self, operation: SmtpOperation) -> None:
        if idle_connection := self._take_idle_connection():
            try:
                return self._use_connection(idle_connection, operation)
            except OSError as error:
                if not is_disconnection(error):
                    raise SmtpError(error) from None
        try:
            return self._use_connection(self._open_connection(), operation)
        except OSError as error:
            raise SmtpError(error) from None

    def _use_connection(self, connection: smtplib.SMTP, operation: SmtpOperation) -> None:
        with close_on_error(connection):
            operation(connection)
        self._idle_connections.put((connection, time.monotonic()))

    def _take_idle_connection(self) -> smtplib.SMTP | None:
        while True:
            try:
                connection, last_used_at = self._idle_connections.get_nowait()
            except Empty:
                return None
            if time.monotonic() - last_used_at < MAX_IDLE_SECONDS:
                return connection
            connection.close()

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        # Without `local_hostname`, smtplib makes a DNS lookup for each connection.
        arguments = (settings.smtp_host, settings.smtp_port, settings.mail_domain)
        timeout = settings.smtp_timeout_seconds
        connection = (
            smtplib.SMTP_SSL(*arguments, timeout=timeout, context=self._tls_context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*arguments, timeout=timeout)
        )
        with close_on_error(connection):
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return connection


@contextmanager
def close_on_error(connection: smtplib.SMTP) -> Iterator[None]:
    try:
        yield
    except Exception:
        connection.close()
        raise


def send_noop(connection: smtplib.SMTP) -> None:
    code, reply = connection.noop()
    if code != OK_CODE:
        raise smtplib.SMTPResponseException(code, reply)


def get_smtp_client() -> SmtpClient:
    return cast("SmtpClient", current_app.extensions["smtp_client"])
