"""Gives every 4xx and 5xx response the body `{code, message}`."""

import json
from http import HTTPStatus

from flask import Response
from werkzeug.exceptions import HTTPException


class ApiError(HTTPException):
    def __init__(self, status: HTTPStatus, error_code: str, message: str) -> None:
        super().__init__(message)
        self.code = status
        self.error_code = error_code


def handle_http_error(error: HTTPException) -> Response:
    """Render `error`. Flask passes an unhandled exception here as InternalServerError."""
    code = error.error_code if isinstance(error, ApiError) else error.name.lower().replace(" ", "_")
    body = json.dumps({"code": code, "message": error.description})
    return Response(body, error.code, error.get_headers(), mimetype="application/json")
