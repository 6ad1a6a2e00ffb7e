"""A local stand-in for the mail-to-SMS gateway: it accepts mail and lists it over HTTP.

GET /messages returns `[{id, to, text, receivedAt}]`, oldest first. DELETE /messages clears it.
"""

import argparse
import json
import time
from contextlib import suppress
from email import message_from_bytes, policy
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from uuid import uuid4

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

MAX_SHORT_NUMBER_LENGTH = 6

messages: list[dict[str, object]] = []


def parse_phone_number(mailbox: str) -> str:
    digits = mailbox.partition("@")[0].removeprefix("+")
    return digits if len(digits) <= MAX_SHORT_NUMBER_LENGTH else f"+{digits}"


class MailHandler:
    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = mail.get_content().replace("\r\n", "\n").removesuffix("\n")
        messages.extend(
            {
                "id": str(uuid4()),
                "to": parse_phone_number(mailbox),
                "text": text,
                "receivedAt": round(time.time() * 1000),
            }
            for mailbox in envelope.rcpt_tos
        )
        return "250 OK"


class InboxRequestHandler(BaseHTTPRequestHandler):
    def parse_request(self) -> bool:
        if not super().parse_request():
            return False
        if self.path.partition("?")[0] == "/messages":
            return True
        self.write_response(HTTPStatus.NOT_FOUND)
        return False

    def do_GET(self) -> None:
        self.write_response(HTTPStatus.OK, json.dumps(messages).encode())

    def do_DELETE(self) -> None:
        messages.clear()
        self.write_response(HTTPStatus.NO_CONTENT)

    def do_OPTIONS(self) -> None:
        self.write_response(HTTPStatus.NO_CONTENT)

    def write_response(self, status: HTTPStatus, body: bytes = b"") -> None:
        self.send_response(status)
        self.send_header("Access-Control-Allow-Origin", "*")
        self.send_header("Access-Control-Allow-Methods", "GET, DELETE")
        self.send_header("Access-Control-Allow-Headers", "*")
        self.send_header("Cache-Control", "no-store")
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(body)

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Log nothing: the preview polls continuously."""


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--smtp-port", type=int, default=1025)
    parser.add_argument("--http-port", type=int, default=8025)
    options = parser.parse_args()

    smtp_controller = Controller(
        MailHandler(), options.host, options.smtp_port, server_hostname="sink", ready_timeout=30
    )
    smtp_controller.start()
    with ThreadingHTTPServer((options.host, options.http_port), InboxRequestHandler) as http_server:
        inbox_url = f"http://{options.host}:{options.http_port}/messages"
        print(f"SMTP sink on port {options.smtp_port}, inbox at {inbox_url}", flush=True)
        with suppress(KeyboardInterrupt):
            http_server.serve_forever()
    smtp_controller.stop()


if __name__ == "__main__":
    main()
