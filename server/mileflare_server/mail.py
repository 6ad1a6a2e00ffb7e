"""Builds the mail that the gateway turns into a text."""

from email.mime.text import MIMEText
from email.policy import compat32
from email.utils import formatdate

from .models import Message
from .settings import Settings

SMTP_POLICY = compat32.clone(linesep="\r\n")


def build_mail(message: Message, settings: Settings) -> bytes:
    # MIMEText leaves ASCII as it is and encodes other text as base64. EmailMessage would choose
    # quoted-printable, which can break a line in the middle of the coordinates.
    mail = MIMEText(message.text)
    mail["From"] = settings.mail_from
    mail["To"] = message.mailbox
    if settings.mail_subject:
        mail["Subject"] = settings.mail_subject
    mail["Date"] = formatdate(message.queued_at, usegmt=True)
    # Constant across retries, so that a gateway can drop the duplicate after a lost reply.
    mail["Message-ID"] = f"<{message.id}.{message.queued_at:.0f}@{settings.mail_domain}>"
    return mail.as_bytes(policy=SMTP_POLICY)
