"""Which registrations count as coming from one address."""

import pytest

from .support.clients import AppClient


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("not an address", "another value", 429),
    ],
)
def test_address_limit_applies_per_subscriber(
    build_app, first_address, second_address, expected_status
):
    app = build_app(max_installations_per_address=1)
    AppClient(app, first_address).register_token()

    assert AppClient(app, second_address).register_token().status_code == expected_status


@pytest.mark.parametrize(
    ("proxy_count", "first_header", "second_header", "expected_status"),
    [
        pytest.param(0, "192.0.2.7", "192.0.2.8", 429, id="header ignored without a proxy"),
        pytest.param(1, "192.0.2.7", "192.0.2.8", 200, id="two clients behind a proxy"),
        pytest.param(1, "192.0.2.7", "192.0.2.8, 192.0.2.7", 429, id="client-supplied entry"),
        pytest.param(2, "192.0.2.7, 192.0.2.9", "192.0.2.8, 192.0.2.9", 200, id="two proxies"),
    ],
)
def test_forwarded_address_is_trusted_only_from_configured_proxies(
    build_app, proxy_count, first_header, second_header, expected_status
):
    app = build_app(max_installations_per_address=1, trusted_proxy_count=proxy_count)
    AppClient(app, forwarded_for=first_header).register_token()

    assert (
        AppClient(app, forwarded_for=second_header).register_token().status_code == expected_status
    )
