"""Classifies SMTP failures as stale connections, temporary failures or rejections."""

import re
import smtplib

from .models import FailureCode

SERVICE_CLOSING_CODE = 421
PERMANENT_FAILURE_CODE = 500
UNKNOWN_MAILBOX_CODES = {550, 551, 553}
POLICY_REFUSAL = re.compile(rb"\b5\.7\.\d|relay|sender|auth", re.IGNORECASE)


class SmtpError(Exception):
    """A failed send. `failure_code` is None if a retry may succeed.

    The message omits the server's reply text, which often repeats the recipient's number.
    """

    def __init__(self, cause: OSError) -> None:
        super().__init__(f"{type(cause).__name__}, reply code {get_reply_code(cause)}")
        self.failure_code = classify_failure(cause)


def get_reply_code(error: OSError) -> int | None:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return next(code for code, _ in error.recipients.values())
    return error.smtp_code if isinstance(error, smtplib.SMTPResponseException) else None


def classify_failure(error: OSError) -> FailureCode | None:
    if (get_reply_code(error) or 0) < PERMANENT_FAILURE_CODE:
        return None
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(code, reply)] = error.recipients.values()
        # The app never retries a rejected recipient, so "relaying denied" must not count as one.
        if code in UNKNOWN_MAILBOX_CODES and not POLICY_REFUSAL.search(reply):
            return FailureCode.RECIPIENT_REJECTED
        return FailureCode.MESSAGE_REJECTED
    if isinstance(error, smtplib.SMTPDataError):
        return FailureCode.MESSAGE_REJECTED
    # A refused login or sender is the operator's to correct, and the message waits for that.
    return None


def is_disconnection(error: OSError) -> bool:
    return (
        isinstance(error, smtplib.SMTPServerDisconnected)
        or get_reply_code(error) == SERVICE_CLOSING_CODE
    )
