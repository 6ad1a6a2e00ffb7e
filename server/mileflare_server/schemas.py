"""Request and response bodies. Each declaration both validates and documents."""

import re

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from .models import FailureCode, MessageStatus

MAX_TEXT_LENGTH = 640
UNSENDABLE_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")
URL_SAFE_TEXT = re.compile("[A-Za-z0-9._~-]*")


def validate_text(text: str) -> None:
    if not text.strip():
        raise ValidationError("Must not be blank.")
    if UNSENDABLE_CHARACTER.search(text):
        raise ValidationError("Must not contain control characters or unpaired surrogates.")


def validate_url_safe(value: str) -> None:
    if not URL_SAFE_TEXT.fullmatch(value):
        raise ValidationError("Must contain only URL-safe characters.")


class ApiErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable, for programs."})
    message = fields.String(required=True, metadata={"description": "For developers."})


class SmsRequestSchema(Schema):
    class Meta:
        # A field added by a newer app must not cost an alert.
        unknown = EXCLUDE

    incident_id = fields.String(
        data_key="incidentId", required=True, validate=[validate.Length(1, 64), validate_url_safe]
    )
    recipient = fields.String(
        data_key="to",
        required=True,
        metadata={"description": "An E.164 number, or a short number of 2 to 6 digits."},
    )
    text = fields.String(
        required=True, validate=[validate.Length(1, MAX_TEXT_LENGTH), validate_text]
    )


class SmsStatusSchema(Schema):
    status = fields.Enum(
        MessageStatus,
        by_value=fields.String,
        required=True,
        metadata={"description": "`sent` means that the mail server accepted the message."},
    )
    error = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": f"Null unless `failed`. One of: {', '.join(FailureCode)}."},
    )


class SmsStatusEventSchema(SmsStatusSchema):
    incident_id = fields.String(data_key="incidentId", required=True)
    recipient = fields.String(data_key="to", required=True)


class GatewayCapabilitiesSchema(Schema):
    allowed_countries = fields.List(
        fields.String(),
        data_key="allowedCountries",
        required=True,
        metadata={"description": "ISO 3166 alpha-2 codes of the countries that can be texted."},
    )
    short_numbers = fields.List(
        fields.String(),
        data_key="shortNumbers",
        required=True,
        metadata={"description": "The short numbers that can be texted."},
    )


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok", "degraded"]))
    database = fields.String(required=True, validate=validate.OneOf(["ok"]))
    smtp = fields.String(required=True, validate=validate.OneOf(["ok", "unavailable"]))
    oldest_queued_seconds = fields.Float(
        data_key="oldestQueuedSeconds", required=True, allow_none=True
    )
