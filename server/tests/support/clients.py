"""Clients that make the app's requests, in process or over HTTP."""

import secrets

import requests
from sqlalchemy import select

from mileflare_server.database import db

RECIPIENT = "+12025550143"
TEXT = (
    "Automatic crash alert. Driver: Dana Reyes, vehicle Blue Kia EV6 7ABC123. "
    "Location 37.42210,-122.08410 (+/-8 m) 1200 Shoreline Blvd. Time 14:32."
)
SMS_REQUEST = {"incidentId": "incident-1", "to": RECIPIENT, "text": TEXT}
SENT = {"status": "sent", "error": None}
QUEUED = {"status": "queued", "error": None}


class Client:
    def __init__(self):
        self.token = secrets.token_urlsafe(32)
        self.headers = {"Authorization": f"Bearer {self.token}"}


class AppClient(Client):
    """One installation that calls a Flask application in this process."""

    def __init__(self, app, address="192.0.2.1", forwarded_for=None):
        super().__init__()
        self.app = app
        self._client = app.test_client()
        self._client.environ_base["REMOTE_ADDR"] = address
        if forwarded_for:
            self.headers["X-Forwarded-For"] = forwarded_for

    def send_request(self, method, path, **options):
        return self._client.open(path, method=method, headers=self.headers, **options)

    def post_sms(self, **fields):
        return self.send_request("POST", "/sms", json=SMS_REQUEST | fields)

    def register_token(self):
        return self.send_request("GET", "/me")


class HttpClient(Client):
    """One installation that calls a running server."""

    def post_sms(self, base_url, **fields):
        response = requests.post(
            f"{base_url}/sms", json=SMS_REQUEST | fields, headers=self.headers, timeout=60
        )
        response.raise_for_status()
        return response.json()

    def register_token(self, base_url):
        requests.get(f"{base_url}/me", headers=self.headers, timeout=60).raise_for_status()


def get_error(response):
    """Return the status code and error code, after checking the error body's shape."""
    assert response.json.keys() == {"code", "message"}
    assert response.json["message"]
    return response.status_code, response.json["code"]


def list_rows(app, model):
    with app.app_context():
        return db.session.scalars(select(model)).all()


def run_job(app, job):
    with app.app_context():
        job()
