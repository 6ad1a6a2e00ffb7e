import pytest

from .support.clients import SENT, SMS_REQUEST, get_error

AUTHENTICATED_ROUTES = [
    ("POST", "/sms"),
    ("GET", "/me"),
    ("DELETE", "/me"),
    ("DELETE", "/incidents/incident-1"),
]


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_route_returns_401_without_token(app, method, path):
    response = app.test_client().open(path, method=method, json=SMS_REQUEST)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("authorization", "expected_status"),
    [
        ("Bearer " + "a" * 42, 401),
        ("Bearer " + "a" * 43, 200),
        ("Bearer " + "aZ9-" * 32, 200),
        ("Bearer " + "a" * 129, 401),
        ("Bearer " + "a/" * 32, 401),
        ("Bearer " + "a=b" * 20, 401),
        ("Bearer " + "é" * 43, 401),
        ("Basic " + "a" * 44, 401),
    ],
)
def test_token_format_is_checked(app, authorization, expected_status):
    response = app.test_client().get("/me", headers={"Authorization": authorization})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "recipient",
    [
        "",
        "9",
        "911\n",
        "2025550143",
        "+1202555",
        "+1 202 555 0143",
        "+12025550143;ext=1",
        "+12025550143\r\nBcc: a@other.test",
        "+12025550143@other.test",
        "\u0669\u0661\u0661",
    ],
)
def test_malformed_recipient_is_rejected(client, recipient):
    assert get_error(client.post_sms(to=recipient)) == (422, "invalid_recipient")


@pytest.mark.parametrize(
    "recipient",
    [
        pytest.param("+19005550143", id="premium rate"),
        pytest.param("+447400123456", id="other country"),
        pytest.param("+18762101234", id="other country with the same calling code"),
        pytest.param("+881612345678", id="satellite network"),
    ],
)
def test_disallowed_recipient_is_rejected(client, recipient):
    assert get_error(client.post_sms(to=recipient)) == (403, "recipient_not_allowed")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("incidentId", ""),
        ("incidentId", "a" * 65),
        ("incidentId", "a/b"),
        ("incidentId", "a\n"),
        ("to", 911),
        ("text", None),
        ("text", " \n"),
        ("text", "a" * 641),
        ("text", "a\x00"),
        ("text", "a\ud83d"),
    ],
    ids=lambda value: ascii(value)[:16],
)
def test_invalid_field_is_named_in_the_error(client, field, value):
    response = client.post_sms(**{field: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json["message"].startswith(f"{field}: ")


def test_unknown_field_is_ignored(client):
    assert client.post_sms(priority="high").json == SENT


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b"", (400, "invalid_json"), id="empty"),
        pytest.param(b'{"text": "\xff"}', (400, "invalid_json"), id="invalid UTF-8"),
        pytest.param(b"[" * 16_000, (400, "invalid_json"), id="deep nesting"),
        pytest.param(b"1" * 5000, (400, "invalid_json"), id="oversized integer"),
        pytest.param(b"null", (422, "invalid_request"), id="null"),
        pytest.param(b"[]", (422, "invalid_request"), id="array"),
        pytest.param(b"{}".ljust(16_384), (422, "invalid_request"), id="16 KB"),
        pytest.param(b"{}".ljust(16_385), (413, "body_too_large"), id="over 16 KB"),
    ],
)
def test_malformed_body_is_rejected(client, body, expected_error):
    response = client.send_request("POST", "/sms", data=body, content_type="application/json")

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("GET", "/l/unknown.js", (404, "not_found")),
        ("GET", "/sms", (405, "method_not_allowed")),
        ("POST", "/sms", (415, "unsupported_media_type")),
    ],
)
def test_framework_errors_have_the_common_shape(client, method, path, expected_error):
    assert get_error(client.send_request(method, path)) == expected_error


@pytest.mark.parametrize(
    ("cors_origins", "origin", "expected_header"),
    [
        ("", "http://localhost:8082", None),
        ("http://localhost:8082", "http://localhost:8082", "http://localhost:8082"),
        ("http://localhost:8082", "http://localhost:8083", None),
        ("https://app.test", "https://app.test.other.test", None),
    ],
)
def test_cors_allows_only_configured_origins(build_app, cors_origins, origin, expected_header):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = build_app(cors_origins=cors_origins).test_client().options("/sms", headers=headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
