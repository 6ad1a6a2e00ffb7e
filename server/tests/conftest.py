"""Fixtures. TEST_DATABASE_URL and TEST_REDIS_URL select PostgreSQL and Redis."""

import os
import time
from uuid import uuid4

import flask_migrate
import pytest
import redis
import socketio
from sqlalchemy import NullPool, create_engine

from mileflare_server.app import create_app
from mileflare_server.database import db
from mileflare_server.models import Message
from mileflare_server.settings import Settings

from .support.clients import AppClient, list_rows
from .support.deployment import Deployment
from .support.smtp_listener import SmtpListener


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    """Keep the developer's own settings, such as a real gateway, out of the tests."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def database_url(tmp_path):
    """An empty SQLite file, or an empty schema in PostgreSQL."""
    if not os.environ.get("TEST_DATABASE_URL"):
        yield f"sqlite:///{tmp_path}/test.sqlite3"
        return
    schema = f"mileflare_test_{uuid4().hex}"
    engine = create_engine(os.environ["TEST_DATABASE_URL"], poolclass=NullPool)
    with engine.begin() as connection:
        connection.exec_driver_sql(f"CREATE SCHEMA {schema}")
    schema_url = engine.url.update_query_dict({"options": f"-csearch_path={schema}"})
    yield schema_url.render_as_string(hide_password=False)
    with engine.begin() as connection:
        connection.exec_driver_sql(f"DROP SCHEMA {schema} CASCADE")


@pytest.fixture
def broker_settings():
    redis_url = os.environ.get("TEST_REDIS_URL") or None
    queue_name = f"mileflare-test-{uuid4().hex}"
    yield {"redis_url": redis_url, "queue_name": queue_name}
    if redis_url:
        with redis.from_url(redis_url) as connection:
            for key in connection.scan_iter(f"*{queue_name}*"):
                connection.delete(key)


@pytest.fixture
def smtp(request, tmp_path):
    """A running listener. An indirect parameter selects its security mode."""
    listener = SmtpListener(tmp_path, security=getattr(request, "param", "starttls"))
    listener.start_listening()
    yield listener
    listener.stop_listening()


@pytest.fixture
def base_settings(smtp, database_url, broker_settings):
    return smtp.settings | broker_settings | {"database_url": database_url}


@pytest.fixture
def build_app(base_settings, monkeypatch):
    """Build a migrated application whose tasks run at once, in the thread that enqueues them."""
    monkeypatch.setattr("mileflare_server.results.RESULT_TIMEOUT_SECONDS", 0)
    engines = []

    def build_migrated_app(**overrides):
        app = create_app(Settings(**base_settings | overrides))
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        with app.app_context():
            flask_migrate.upgrade()
            engines.append(db.engine)
        return app

    yield build_migrated_app
    for engine in engines:
        engine.dispose()


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return AppClient(app)


@pytest.fixture
def advance_clock(monkeypatch):
    def add_seconds(seconds):
        get_previous_time = time.time
        monkeypatch.setattr(time, "time", lambda: get_previous_time() + seconds)

    return add_seconds


@pytest.fixture
def queued_message(app, client, smtp, advance_clock):
    """A message of `client` whose first attempt failed and whose retry is due."""
    smtp.replies["DATA"] = "451 Try again later"
    client.post_sms()
    smtp.replies.clear()
    advance_clock(3)
    [message] = list_rows(app, Message)
    return message


@pytest.fixture
def deployment(tmp_path, base_settings, app):
    """Real processes, not yet started, on the database that `app` has migrated."""
    timing = {"queue_poll_seconds": 0.2, "retry_delay_seconds": 0.2}
    deployment = Deployment(tmp_path, base_settings | timing)
    yield deployment
    deployment.kill_processes()
    print(deployment.read_log())


@pytest.fixture
def open_socket():
    """Connect a Socket.IO client, and return the list that collects its `sms_status` events."""
    sockets = []

    def connect_socket(base_url, auth):
        events = []
        socket = socketio.Client(reconnection=False, request_timeout=60)
        socket.on("sms_status", events.append)
        socket.connect(base_url, auth=auth, transports=["websocket"], wait_timeout=60)
        sockets.append(socket)
        return events

    yield connect_socket
    for socket in sockets:
        socket.disconnect()
