import pytest

from .support.clients import SENT, TEXT, AppClient


def test_post_sms_mails_the_text_to_the_recipients_mailbox(client, smtp):
    response = client.post_sms()

    assert (response.status_code, response.json) == (200, SENT)
    [mail] = smtp.mails
    assert mail.mailboxes == ["12025550143@sms.test"]
    assert mail.parsed["From"] == "alerts@mileflare.test"
    assert mail.text == TEXT


def test_ascii_text_is_mailed_unencoded_on_one_line(client, smtp):
    text = (TEXT * 5)[:640]

    client.post_sms(text=text)

    assert text.encode() in smtp.mails[0].content


@pytest.mark.parametrize("text", ["José Müller", "דנה רייס", "李" * 640, "From Dana\n.\nQUIT"])
def test_text_arrives_intact(client, smtp, text):
    client.post_sms(text=text)

    assert smtp.get_texts() == [text]


def test_request_text_never_reaches_a_mail_header(client, smtp):
    client.post_sms(incidentId="marker", text="marker\r\nBcc: marker@other.test\r\n\r\nmarker")

    [mail] = smtp.mails
    assert b"marker" not in mail.content.partition(b"\r\n\r\n")[0]
    assert mail.mailboxes == ["12025550143@sms.test"]


@pytest.mark.parametrize(
    ("template", "expected_mailbox"),
    [
        ("{e164}@sms.test", "+12025550143@sms.test"),
        ("key.{national}@sms.test", "key.2025550143@sms.test"),
    ],
)
def test_mailbox_follows_the_template(build_app, smtp, template, expected_mailbox):
    AppClient(build_app(mail_to_template=template)).post_sms()

    assert smtp.mails[0].mailboxes == [expected_mailbox]


@pytest.mark.parametrize(("subject", "expected_header"), [("", None), ("Mileflare", "Mileflare")])
def test_subject_is_a_setting(build_app, smtp, subject, expected_header):
    AppClient(build_app(mail_subject=subject)).post_sms()

    assert smtp.mails[0].parsed["Subject"] == expected_header


def test_short_number_without_a_mailbox_fails(client, smtp):
    response = client.post_sms(to="911")

    assert response.status_code == 200
    assert response.json == {"status": "failed", "error": "emergency_number_unsupported"}
    assert smtp.attempt_count == 0


def test_short_number_is_sent_to_its_mailbox(build_app, smtp):
    client = AppClient(build_app(short_number_mailboxes={"000": "dispatch@center.test"}))

    assert client.post_sms(to="000").json == SENT
    assert smtp.mails[0].mailboxes == ["dispatch@center.test"]


def test_get_me_lists_countries_and_short_numbers(build_app):
    app = build_app(allowed_countries="GB, IE", short_number_mailboxes={"999": "a@center.test"})

    response = AppClient(app).register_token()

    assert response.json == {"allowedCountries": ["GB", "IE"], "shortNumbers": ["999"]}


def test_repeated_request_sends_nothing(client, smtp):
    client.post_sms()

    assert client.post_sms().json == SENT
    assert len(smtp.mails) == 1


@pytest.mark.parametrize(
    "changed_field", [{"incidentId": "incident-2"}, {"to": "+12025550178"}, {"text": "Update."}]
)
def test_request_with_another_idempotency_key_is_sent(client, smtp, changed_field):
    client.post_sms()
    client.post_sms(**changed_field)

    assert len(smtp.mails) == 2


def test_identical_requests_of_two_installations_are_both_sent(app, smtp):
    AppClient(app).post_sms()
    AppClient(app).post_sms()

    assert len(smtp.mails) == 2
