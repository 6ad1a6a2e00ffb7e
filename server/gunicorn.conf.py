"""gunicorn's settings.

This file must not import the application: gevent has to patch `ssl` and `threading` first.
"""

import os
import signal
from pathlib import Path

host = os.environ.get("HOST") or "127.0.0.1"
port = os.environ.get("PORT") or "5001"

bind = f"[{host}]:{port}" if ":" in host else f"{host}:{port}"
pythonpath = str(Path(__file__).resolve().parent)
wsgi_app = "mileflare_server.wsgi:app"

# An open socket or a waiting request costs a greenlet, not one of a few threads.
worker_class = "gevent"
worker_connections = 2000
# Longer than the app's 10 s retry interval and a load balancer's usual 60 s idle timeout.
keepalive = 65
# A request takes about 2 s at most. Idle connections and sockets are closed after this time.
graceful_timeout = 4
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Leave Ctrl-C to the master, which sends SIGQUIT. Handling both prints a traceback."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
