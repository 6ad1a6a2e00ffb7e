"""Settings read from the environment. docs/server.md describes each one."""

import json
from typing import Annotated, Literal, Self, TypeVar, cast

import phonenumbers
from flask import current_app
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# An in-memory SQLite database, `sqlite:///:memory:`, would lose the queue at a restart.
DATABASE_URL_PATTERN = r"^(sqlite:///[^:]|postgresql(\+psycopg)?://)"
SHORT_NUMBER_PATTERN = "[0-9]{2,6}"
LOCAL_PART_CHARACTER = "[A-Za-z0-9._+=-]"
DOMAIN_PATTERN = "[A-Za-z0-9.-]+"
ADDRESS_TEMPLATE_PATTERN = (
    rf"^{LOCAL_PART_CHARACTER}*\{{(e164|digits|national)\}}{LOCAL_PART_CHARACTER}*"
    rf"@{DOMAIN_PATTERN}$"
)


def split_on_commas(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


def parse_json(value: object) -> object:
    return json.loads(value) if isinstance(value, str) else value


def validate_country(country: str) -> str:
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"expected an upper-case ISO 3166 alpha-2 code, got {country!r}")
    return country


T = TypeVar("T")
CommaSeparated = Annotated[list[T], NoDecode, BeforeValidator(split_on_commas)]
JsonEncoded = Annotated[T, NoDecode, BeforeValidator(parse_json)]
Country = Annotated[str, AfterValidator(validate_country)]
Mailbox = Annotated[str, Field(pattern=f"^{LOCAL_PART_CHARACTER}+@{DOMAIN_PATTERN}$")]
Origin = Annotated[str, Field(pattern=r"^https?://[^/*]+$")]
ShortNumber = Annotated[str, Field(pattern=f"^{SHORT_NUMBER_PATTERN}$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(default="sqlite:///mileflare.sqlite3", pattern=DATABASE_URL_PATTERN)
    redis_url: str | None = Field(default=None, pattern="^rediss?://")
    queue_name: str = "mileflare"
    cors_origins: CommaSeparated[Origin] = []
    trusted_proxy_count: NonNegativeInt = 0

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_ca_file: FilePath | None = None
    smtp_username: str | None = Field(default=None, pattern="^[ -~]+$")
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 10
    smtp_connection_count: PositiveInt = 32

    mail_from: Mailbox
    mail_subject: str = Field(default="", pattern=r"^[^\r\n]*$")
    mail_to_template: str = Field(pattern=ADDRESS_TEMPLATE_PATTERN)
    short_number_mailboxes: JsonEncoded[dict[ShortNumber, Mailbox]] = {}
    allowed_countries: CommaSeparated[Country] = Field(default=["US", "CA"], min_length=1)

    max_messages_per_day: PositiveInt = 500
    max_recipients_per_day: PositiveInt = 25
    max_installations_per_address: PositiveInt = 50
    # At most half of `worker_connections` in gunicorn.conf.py.
    max_socket_count: int = Field(default=250, ge=0, le=1000)

    queue_poll_seconds: PositiveFloat = 2
    retry_delay_seconds: PositiveFloat = 3
    lease_seconds: PositiveFloat = 10

    @property
    def mail_domain(self) -> str:
        return self.mail_from.partition("@")[2]

    @model_validator(mode="after")
    def validate_combinations(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_password and self.smtp_security == "none":
            raise ValueError("SMTP_PASSWORD requires SMTP_SECURITY to be starttls or tls")
        if self.smtp_password and not self.smtp_password.get_secret_value().isascii():
            raise ValueError("SMTP_PASSWORD must be ASCII, which is all that smtplib can send")
        if self.lease_seconds < 3 * self.queue_poll_seconds:
            raise ValueError("LEASE_SECONDS must be at least 3 times QUEUE_POLL_SECONDS")
        return self


class SettingsError(Exception):
    """Names each invalid environment variable, and prints no secret."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in problem["loc"][:1]), problem["msg"]])
            for problem in error.errors()
        ]
        raise SettingsError("\n  ".join(["invalid settings", *lines])) from None


def get_settings() -> Settings:
    return cast("Settings", current_app.extensions["settings"])
