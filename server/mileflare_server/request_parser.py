"""Reads a JSON body, and reports what is wrong with it as an ApiError."""

from http import HTTPStatus
from typing import NoReturn

from flask import Request
from marshmallow import ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

from .errors import ApiError

MAX_BODY_BYTES = 16 * 1024

request_parser = FlaskParser()


@request_parser.location_loader("json")
def load_json(request: Request, _schema: object) -> object:
    try:
        return request.get_json()
    except RequestEntityTooLarge:
        message = f"body must be at most {MAX_BODY_BYTES} bytes"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message) from None
    except (BadRequest, RecursionError):
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_json", "body must be valid JSON") from None


@request_parser.error_handler
def raise_validation_error(error: ValidationError, *_args: object, **_kwargs: object) -> NoReturn:
    field_errors = error.messages_dict["json"]
    message = " ".join(f"{field}: {errors[0]}" for field, errors in field_errors.items())
    raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)
