"""Registers the JSON routes and their OpenAPI description."""

from flask import Flask
from flask_smorest import Api
from werkzeug.exceptions import HTTPException

from . import health_routes, incident_routes, installation_routes, sms_routes
from .errors import handle_http_error
from .schemas import ApiErrorSchema, SmsStatusEventSchema


def init_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Mileflare server", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(spec_kwargs={"security": [{"installToken": []}]})
    api.ERROR_SCHEMA = ApiErrorSchema
    api.init_app(app)
    app.register_error_handler(HTTPException, handle_http_error)
    for routes in (sms_routes, installation_routes, incident_routes, health_routes):
        api.register_blueprint(routes.blueprint)

    api.spec.components.security_scheme(
        "installToken",
        {"type": "http", "scheme": "bearer", "description": "43 to 128 URL-safe characters."},
    )
    api.spec.components.schema(
        "SmsStatusEvent",
        {"description": "Payload of the Socket.IO event `sms_status`."},
        schema=SmsStatusEventSchema,
    )
    return api
