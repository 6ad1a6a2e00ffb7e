"""Entry point of a web process. Without Redis it also runs the worker, in a thread."""

import gc
import logging
from threading import Thread

from .app import create_app
from .scheduler import start_scheduler
from .settings import load_settings

logging.basicConfig(format="[%(asctime)s] [%(process)d] [%(levelname)s] %(message)s")
logging.getLogger("mileflare_server").setLevel(logging.INFO)

settings = load_settings()
app = create_app(settings)
# Exempts the imported libraries from garbage collection, whose full runs pause every request.
gc.freeze()

if settings.redis_url is None:
    # gunicorn's worker has already applied gevent's patches.
    worker = app.extensions["celery"].WorkController(pool="gevent")
    Thread(target=worker.start, daemon=True).start()
    start_scheduler(app, settings)
