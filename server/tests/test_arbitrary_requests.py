"""Seeded property tests: no request causes a 500."""

import json
from urllib.parse import quote

from hypothesis import HealthCheck, example, given, seed, settings
from hypothesis import strategies as st

from .support.clients import SMS_REQUEST, get_error

SEED = 20_270_108

# One application serves all examples of a test, as one server serves many requests.
property_settings = settings(
    max_examples=400,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

strings = st.text(st.characters(codec=None))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | strings,
    lambda children: st.lists(children) | st.dictionaries(strings, children),
    max_leaves=5,
)
phone_numbers = st.from_regex(r"\+?1?[0-9]{1,14}", fullmatch=True)
requests_with_one_arbitrary_field = st.builds(
    lambda field, value: SMS_REQUEST | {field: value},
    st.sampled_from(list(SMS_REQUEST)),
    strings | phone_numbers | json_values,
)
bodies = st.one_of(
    st.binary(), json_values.map(json.dumps), requests_with_one_arbitrary_field.map(json.dumps)
)


@seed(SEED)
@property_settings
@given(body=bodies)
def test_arbitrary_body_gets_a_status_or_a_client_error(client, body):
    response = client.send_request("POST", "/sms", data=body, content_type="application/json")

    if response.status_code == 200:
        assert response.json["status"] in {"sent", "failed"}
    else:
        assert get_error(response)[0] in range(400, 500)


@seed(SEED)
@settings(property_settings, max_examples=100)
@given(incident_id=st.text(st.characters(codec="utf-8", exclude_characters="/"), min_size=1))
@example(incident_id="\x00")
def test_deleting_an_arbitrary_incident_returns_204(client, incident_id):
    assert client.send_request("DELETE", f"/incidents/{quote(incident_id)}").status_code == 204
