"""Decides which numbers may be texted, and through which mailbox."""

import re
from http import HTTPStatus

import phonenumbers
from phonenumbers import PhoneNumber, PhoneNumberFormat, PhoneNumberType

from .errors import ApiError
from .settings import SHORT_NUMBER_PATTERN, get_settings

SURCHARGED_NUMBER_TYPES = {
    PhoneNumberType.PREMIUM_RATE,
    PhoneNumberType.SHARED_COST,
    PhoneNumberType.PERSONAL_NUMBER,
}


def resolve_mailbox(recipient: str) -> str | None:
    """Return the mail address for `recipient`, or None for a short number without one.

    Raises ApiError if `recipient` is invalid or not allowed.
    """
    settings = get_settings()
    if re.fullmatch(SHORT_NUMBER_PATTERN, recipient):
        return settings.short_number_mailboxes.get(recipient)

    number = parse_e164(recipient)
    if number is None:
        message = "to must be a valid E.164 number or a short number of 2 to 6 digits"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_recipient", message)
    country = phonenumbers.region_code_for_number(number)
    if country not in settings.allowed_countries:
        message = f"to is in region {country}, which this server does not text"
        raise ApiError(HTTPStatus.FORBIDDEN, "recipient_not_allowed", message)
    if phonenumbers.number_type(number) in SURCHARGED_NUMBER_TYPES:
        raise ApiError(HTTPStatus.FORBIDDEN, "recipient_not_allowed", "to is a premium number")

    return settings.mail_to_template.format(
        e164=recipient,
        digits=recipient.removeprefix("+"),
        national=phonenumbers.national_significant_number(number),
    )


def parse_e164(text: str) -> PhoneNumber | None:
    try:
        number = phonenumbers.parse(text)
    except phonenumbers.NumberParseException:
        return None
    # The parser accepts letters, punctuation and extensions, which must not reach a mail header.
    is_canonical = phonenumbers.format_number(number, PhoneNumberFormat.E164) == text
    return number if is_canonical and phonenumbers.is_valid_number(number) else None
