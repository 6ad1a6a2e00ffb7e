import pytest

from .support.clients import QUEUED, SENT, AppClient


def test_consecutive_messages_share_one_connection(client, smtp):
    client.post_sms(text="First.")
    client.post_sms(text="Second.")

    assert (len(smtp.mails), smtp.login_count) == (2, 1)


def test_stale_connection_is_replaced_within_the_same_attempt(client, smtp):
    client.post_sms(text="First.")
    smtp.drop_connections()

    assert client.post_sms(text="Second.").json == SENT
    assert smtp.get_texts() == ["First.", "Second."]


def test_connection_is_not_reused_after_the_idle_limit(client, smtp, monkeypatch):
    monkeypatch.setattr("mileflare_server.smtp_client.MAX_IDLE_SECONDS", 0)

    client.post_sms(text="First.")
    client.post_sms(text="Second.")

    assert smtp.login_count == 2


def test_unresponsive_server_times_out(build_app, smtp):
    smtp.is_paused = True

    assert AppClient(build_app(smtp_timeout_seconds=0.2)).post_sms().json == QUEUED


@pytest.mark.parametrize("smtp", ["tls"], indirect=True)
def test_implicit_tls_is_supported(client, smtp):
    assert client.post_sms().json == SENT
    assert smtp.login_count == 1


@pytest.mark.parametrize("smtp", ["none"], indirect=True)
def test_plaintext_is_supported_when_configured(build_app, smtp):
    app = build_app(smtp_username=None, smtp_password=None)

    assert AppClient(app).post_sms().json == SENT


@pytest.mark.parametrize(
    ("smtp", "overrides"),
    [
        pytest.param("starttls", {"smtp_ca_file": None}, id="untrusted certificate"),
        pytest.param("tls", {"smtp_ca_file": None}, id="untrusted certificate, implicit TLS"),
        pytest.param("starttls", {"smtp_host": "localhost"}, id="certificate of another host"),
        pytest.param("none", {"smtp_security": "starttls"}, id="STARTTLS not offered"),
        pytest.param("starttls", {"smtp_password": "incorrect"}, id="login refused"),
    ],
    indirect=["smtp"],
)
def test_message_stays_queued_without_a_verified_session(build_app, smtp, overrides):
    response = AppClient(build_app(**overrides)).post_sms()

    assert response.json == QUEUED
    assert (smtp.attempt_count, smtp.login_count) == (0, 0)
