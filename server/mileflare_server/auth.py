"""The installation's bearer token. Only its hashes leave this module."""

import hashlib
import hmac
import re
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import cast

from flask import Response
from flask_httpauth import HTTPTokenAuth

from .errors import ApiError, handle_http_error

TOKEN_PATTERN = re.compile("[A-Za-z0-9._~-]{43,128}")


@dataclass(frozen=True)
class Token:
    value: str = field(repr=False)

    def compute_hash(self) -> str:
        return hashlib.sha256(self.value.encode()).hexdigest()

    def compute_hmac(self, data: str) -> str:
        """Hash `data` with the token as key, so that a copy of the database cannot reverse it."""
        # HMAC-SHA-256 would reduce a token of over 64 characters to the hash that is stored.
        return hmac.new(self.value.encode(), data.encode(), "sha512").hexdigest()[:32]


def parse_token(value: object) -> Token | None:
    if isinstance(value, str) and TOKEN_PATTERN.fullmatch(value):
        return Token(value)
    return None


def handle_invalid_token(_status: int) -> Response:
    message = "Authorization must be a Bearer token of 43 to 128 URL-safe characters"
    return handle_http_error(ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", message))


token_auth = HTTPTokenAuth(scheme="Bearer")
token_auth.verify_token(parse_token)
token_auth.error_handler(handle_invalid_token)


def get_token() -> Token:
    return cast("Token", token_auth.current_user())
