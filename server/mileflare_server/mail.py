"""Builds the mail that the gateway turns into a text."""

from email import policy
from email.message import EmailMessage
from email.utils import formatdate

from .models import Message
from .settings import Settings


def build_mail(message: Message, settings: Settings) -> bytes:
    mail = EmailMessage(policy.SMTP)
    mail["From"] = settings.mail_from
    mail["To"] = message.mailbox
    if settings.mail_subject:
        mail["Subject"] = settings.mail_subject
    mail["Date"] = formatdate(message.queued_at, usegmt=True)
    # Constant across retries, so that a gateway can drop the duplicate after a lost reply.
    mail["Message-ID"] = f"<{message.id}.{message.queued_at:.0f}@{settings.mail_domain}>"
    # The default, quoted-printable, can break a line in the middle of the coordinates.
    mail.set_content(message.text, cte="7bit" if message.text.isascii() else "base64")
    return mail.as_bytes()
