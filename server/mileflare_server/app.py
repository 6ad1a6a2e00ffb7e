"""The application factory."""

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from . import location_routes
from .api import init_api
from .database import init_database
from .health_routes import SmtpProbe
from .live_status import init_live_status, limit_sockets
from .request_parser import MAX_BODY_BYTES
from .settings import Settings, load_settings
from .smtp_client import SmtpClient
from .tasks import create_celery


def create_app(settings: Settings | None = None) -> Flask:
    """Build the application without starting a thread. `settings` defaults to the environment."""
    settings = settings or load_settings()
    app = Flask("mileflare_server", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions.update(
        settings=settings,
        celery=create_celery(app, settings),
        smtp_client=SmtpClient(settings),
        smtp_probe=SmtpProbe(),
    )
    init_database(app, settings.database_url)
    init_api(app)
    app.register_blueprint(location_routes.blueprint)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins)
    init_live_status(app, settings)
    wsgi_app = limit_sockets(app.wsgi_app, settings.max_socket_count)
    app.wsgi_app = ProxyFix(wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
