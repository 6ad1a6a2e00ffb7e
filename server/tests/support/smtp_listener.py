"""A real SMTP server with TLS and authentication, whose replies a test can change."""

import asyncio
import ssl
import time
from dataclasses import dataclass
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import MISSING, SMTP, AuthResult

from .network import LOOPBACK, find_free_port

USERNAME = "gateway-user"
PASSWORD = "gateway-password"
DROP_CONNECTION = "drop the connection"


@dataclass
class ReceivedMail:
    mailboxes: list[str]
    content: bytes
    received_at: float

    @property
    def parsed(self):
        return message_from_bytes(self.content, policy=policy.default)

    @property
    def text(self):
        return self.parsed.get_content().replace("\r\n", "\n").removesuffix("\n")


class DelayedSmtpSession(SMTP):
    async def push(self, status):
        is_last_line = status[3:4] not in ("-", b"-")
        if is_last_line:
            await asyncio.sleep(self.event_handler.reply_delay_seconds)
        await super().push(status)


class SmtpController(Controller):
    def factory(self):
        return DelayedSmtpSession(self.handler, **self.SMTP_kwargs)


class SmtpListener:
    def __init__(self, directory, security="starttls", reply_delay_seconds=0):
        self.port = find_free_port()
        self.security = security
        self.reply_delay_seconds = reply_delay_seconds
        # Maps MAIL, RCPT or DATA to a reply line, or to DROP_CONNECTION.
        self.replies = {}
        self.is_paused = False
        self.mails = []
        self.attempt_count = 0
        self.login_count = 0
        self._open_sessions = []
        self._controller = None

        authority = trustme.CA()
        self.ca_file = directory / f"ca-{self.port}.pem"
        authority.cert_pem.write_to_path(self.ca_file)
        self._tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(LOOPBACK).configure_cert(self._tls_context)

    def get_texts(self):
        # Not a property: aiosmtpd evaluates each property of its handler at every connection.
        return [mail.text for mail in self.mails]

    @property
    def settings(self):
        """The server settings that send mail to this listener."""
        return {
            "smtp_host": LOOPBACK,
            "smtp_port": self.port,
            "smtp_security": self.security,
            "smtp_ca_file": self.ca_file,
            "smtp_username": USERNAME,
            "smtp_password": PASSWORD,
            "mail_from": "alerts@mileflare.test",
            "mail_to_template": "{digits}@sms.test",
        }

    def start_listening(self):
        tls_options = {
            "starttls": {"tls_context": self._tls_context, "auth_required": True},
            "tls": {"ssl_context": self._tls_context, "auth_require_tls": False},
            "none": {},
        }[self.security]
        self._controller = SmtpController(
            self,
            LOOPBACK,
            self.port,
            server_hostname="sms.test",
            ready_timeout=30,
            authenticator=self._authenticate_session,
            **tls_options,
        )
        self._controller.start()

    def stop_listening(self):
        if self._controller:
            self.drop_connections()
            self._controller.stop()
            self._controller = None

    def drop_connections(self):
        for session in self._open_sessions:
            if (transport := session.transport) and session.loop.is_running():
                session.loop.call_soon_threadsafe(transport.abort)

    async def handle_MAIL(self, session, *_args):
        self.attempt_count += 1
        return self._get_reply(session, "MAIL")

    async def handle_RCPT(self, session, *_args):
        return self._get_reply(session, "RCPT")

    async def handle_DATA(self, session, _state, envelope):
        while self.is_paused:
            await asyncio.sleep(0.02)
        if "DATA" not in self.replies:
            self.mails.append(ReceivedMail(envelope.rcpt_tos, envelope.content, time.time()))
        return self._get_reply(session, "DATA")

    def _get_reply(self, session, command):
        reply = self.replies.get(command, MISSING)
        if reply == DROP_CONNECTION:
            session.transport.abort()
            raise asyncio.CancelledError
        return reply

    def _authenticate_session(self, session, _state, _envelope, _mechanism, credentials):
        is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
        if is_valid:
            self.login_count += 1
            self._open_sessions = [
                candidate for candidate in (*self._open_sessions, session) if candidate.transport
            ]
        return AuthResult(success=is_valid, handled=False)
