import pytest

from mileflare_server.models import Installation, Message, MessageUsage
from mileflare_server.retention import purge_expired_records
from mileflare_server.tasks import requeue_due_messages

from .support.clients import SENT, AppClient, list_rows, run_job

each_delete_route = pytest.mark.parametrize("path", ["/me", "/incidents/incident-1"])


@each_delete_route
def test_delete_returns_204_every_time(client, path):
    client.post_sms()

    assert [client.send_request("DELETE", path).status_code for _ in range(2)] == [204, 204]


@each_delete_route
def test_delete_does_not_register_an_unknown_token(app, client, path):
    assert client.send_request("DELETE", path).status_code == 204
    assert list_rows(app, Installation) == []


@each_delete_route
@pytest.mark.usefixtures("queued_message")
def test_delete_stops_a_queued_message(app, client, smtp, path):
    client.send_request("DELETE", path)

    run_job(app, requeue_due_messages)

    assert smtp.mails == []


@each_delete_route
def test_delete_keeps_the_messages_of_other_installations(app, queued_message, path):
    other_client = AppClient(app)
    other_client.post_sms()

    other_client.send_request("DELETE", path)

    assert [message.id for message in list_rows(app, Message)] == [queued_message.id]


def test_delete_me_erases_every_row_of_the_installation(app, client):
    client.post_sms()

    client.send_request("DELETE", "/me")

    assert [list_rows(app, model) for model in (Installation, Message, MessageUsage)] == [[]] * 3


def test_delete_incident_keeps_other_incidents(app, client):
    client.post_sms()
    client.post_sms(incidentId="incident-2")

    client.send_request("DELETE", "/incidents/incident-1")

    assert [message.incident_id for message in list_rows(app, Message)] == ["incident-2"]


@pytest.mark.usefixtures("queued_message")
def test_retraction_is_sent_after_its_incident_is_deleted(client, smtp):
    client.send_request("DELETE", "/incidents/incident-1")

    assert client.post_sms(text="Dana Reyes is OK.").json == SENT
    assert smtp.get_texts() == ["Dana Reyes is OK."]


@pytest.mark.parametrize(("hours", "expected_row_count"), [(47, 1), (48, 0)])
def test_message_rows_are_purged_after_48_hours(
    app, client, advance_clock, hours, expected_row_count
):
    client.post_sms()
    advance_clock(hours * 3600)

    run_job(app, purge_expired_records)

    assert len(list_rows(app, Message)) == expected_row_count
    assert len(list_rows(app, Installation)) == 1
