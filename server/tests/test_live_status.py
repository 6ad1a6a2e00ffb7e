import pytest
import socketio
import websocket

from .support.clients import RECIPIENT, SENT, HttpClient
from .support.network import wait_until


def test_status_event_reaches_only_the_owning_installation(deployment, smtp, open_socket):
    base_url = deployment.start_server()
    client, other_client = HttpClient(), HttpClient()
    client.register_token(base_url)
    other_client.register_token(base_url)
    events = open_socket(base_url, {"token": client.token})
    other_events = open_socket(base_url, {"token": other_client.token})

    client.post_sms(base_url, incidentId="first")
    wait_until(lambda: events)
    smtp.replies["RCPT"] = "550 No such user"
    other_client.post_sms(base_url, incidentId="second")
    wait_until(lambda: other_events)

    assert events == [{"incidentId": "first", "to": RECIPIENT, **SENT}]
    assert other_events == [
        {"incidentId": "second", "to": RECIPIENT, "status": "failed", "error": "recipient_rejected"}
    ]


def test_socket_without_a_registered_token_is_refused(deployment, open_socket):
    base_url = deployment.start_web()

    for auth in (None, "token", {"token": 1}, {"token": "short"}, {"token": HttpClient().token}):
        with pytest.raises(socketio.exceptions.ConnectionError):
            open_socket(base_url, auth)

    assert "Traceback" not in deployment.read_log()


def open_websocket(base_url):
    """Return an unauthenticated WebSocket, or None if the server refuses it with 503."""
    url = f"{base_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    try:
        return websocket.create_connection(url, timeout=60)
    except websocket.WebSocketBadStatusException as error:
        if error.status_code != 503:
            raise
        return None


def test_post_sms_succeeds_with_the_maximum_of_open_sockets(deployment):
    deployment.settings |= {"max_socket_count": 60}
    base_url, client = deployment.start_server(), HttpClient()

    sockets = [open_websocket(base_url) for _ in range(61)]

    assert sockets.index(None) == 60
    wait_until(lambda: client.post_sms(base_url) == SENT)


def test_closed_socket_frees_its_slot(deployment):
    deployment.settings |= {"max_socket_count": 1}
    base_url = deployment.start_web()
    socket = open_websocket(base_url)
    assert open_websocket(base_url) is None

    socket.shutdown()

    wait_until(lambda: open_websocket(base_url), timeout_seconds=20)
