"""Entry point of a separate worker process: `celery -A mileflare_server.worker worker`."""

import logging

from celery.signals import worker_ready

from .app import create_app
from .scheduler import start_scheduler
from .settings import load_settings

# These would log the periodic requeue task twice at every run.
logging.getLogger("celery.app.trace").setLevel(logging.WARNING)
logging.getLogger("celery.worker.strategy").setLevel(logging.WARNING)

settings = load_settings()
if settings.redis_url is None:
    raise SystemExit("REDIS_URL must be set for a separate worker process")

flask_app = create_app(settings)
celery = flask_app.extensions["celery"]


@worker_ready.connect
def handle_worker_ready(**_kwargs: object) -> None:
    start_scheduler(flask_app, settings)
