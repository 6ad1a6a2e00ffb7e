from concurrent.futures import ThreadPoolExecutor
from itertools import product

import pytest

from mileflare_server.models import Installation
from mileflare_server.retention import purge_expired_records

from .support.clients import SENT, AppClient, get_error, list_rows, run_job

MESSAGE_LIMIT_ERROR = (429, "message_limit_exceeded")
INSTALLATION_LIMIT_ERROR = (429, "installation_limit_exceeded")


def test_default_limits_allow_three_incidents_with_every_follow_up(client, smtp):
    for incident_index, contact_index, text_index in product(range(3), range(6), range(8)):
        client.post_sms(
            incidentId=f"incident-{incident_index}",
            to=f"+1202555014{contact_index}",
            text=f"Text {text_index}.",
        )

    assert len(smtp.mails) == 3 * 6 * 8


def test_message_over_the_limit_is_rejected(build_app, smtp):
    client = AppClient(build_app(max_messages_per_day=1))
    client.post_sms(text="First.")

    assert get_error(client.post_sms(text="Second.")) == MESSAGE_LIMIT_ERROR
    assert smtp.get_texts() == ["First."]


def test_concurrent_requests_cannot_exceed_the_message_limit(build_app, smtp):
    client = AppClient(build_app(max_messages_per_day=3))

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda index: client.post_sms(text=f"Text {index}."), range(8))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [429] * 5


def test_repeats_of_one_message_count_once(build_app):
    client = AppClient(build_app(max_messages_per_day=1))

    assert [client.post_sms().json for _ in range(3)] == [SENT] * 3


def test_reformatted_retry_of_a_failed_message_counts_once(build_app, smtp):
    client = AppClient(build_app(max_messages_per_day=1))
    smtp.replies["DATA"] = "554 Out of credit"
    client.post_sms(text="Location 37.42210,-122.08410.")
    smtp.replies.clear()

    assert client.post_sms(text="Location 37.42211,-122.08410.").json == SENT
    assert smtp.get_texts() == ["Location 37.42211,-122.08410."]


def test_recipient_limit_rejects_only_new_recipients(build_app):
    client = AppClient(build_app(max_recipients_per_day=1))
    client.post_sms()

    assert get_error(client.post_sms(to="+12025550178")) == (429, "recipient_limit_exceeded")
    assert client.post_sms(text="Update.").json == SENT


def test_deleting_an_incident_keeps_its_counts(build_app):
    client = AppClient(build_app(max_messages_per_day=1))
    client.post_sms()

    client.send_request("DELETE", "/incidents/incident-1")

    assert get_error(client.post_sms()) == MESSAGE_LIMIT_ERROR


def test_registering_after_deletion_counts_as_a_new_installation(build_app):
    client = AppClient(build_app(max_installations_per_address=1))
    client.post_sms()

    client.send_request("DELETE", "/me")

    assert get_error(client.post_sms()) == INSTALLATION_LIMIT_ERROR
    assert list_rows(client.app, Installation) == []


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 200)])
def test_counts_expire_after_24_hours(build_app, advance_clock, hours, expected_status):
    app = build_app(max_messages_per_day=1, max_installations_per_address=1)
    client = AppClient(app)
    client.post_sms()

    advance_clock(hours * 3600)
    run_job(app, purge_expired_records)

    assert client.post_sms(text="Update.").status_code == expected_status
    assert AppClient(app).register_token().status_code == expected_status


def test_others_at_the_same_address_cannot_block_a_registered_installation(build_app):
    app = build_app(max_messages_per_day=1, max_installations_per_address=2)
    client, other_client = AppClient(app), AppClient(app)
    client.register_token()

    other_client.post_sms()
    assert get_error(other_client.post_sms(text="Second.")) == MESSAGE_LIMIT_ERROR
    assert get_error(AppClient(app).register_token()) == INSTALLATION_LIMIT_ERROR

    assert client.post_sms().json == SENT


@pytest.mark.parametrize("recipient", ["+12025550143", "911", "+447400123456", "invalid"])
def test_post_sms_registers_the_token_for_any_recipient(app, client, recipient):
    client.post_sms(to=recipient)

    assert len(list_rows(app, Installation)) == 1
