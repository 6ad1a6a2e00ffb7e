import pytest

from mileflare_server.settings import SettingsError, load_settings

REQUIRED_VARIABLES = {
    "SMTP_HOST": "smtp.test",
    "MAIL_FROM": "alerts@mileflare.test",
    "MAIL_TO_TEMPLATE": "{digits}@sms.test",
}


@pytest.fixture
def load_environment(monkeypatch):
    def load_variables(**variables):
        for name, value in (REQUIRED_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings()

    return load_variables


def test_defaults_are_restrictive(load_environment):
    settings = load_environment()

    assert settings.smtp_security == "starttls"
    assert settings.cors_origins == []
    assert settings.short_number_mailboxes == {}
    assert settings.trusted_proxy_count == 0


def test_lists_and_mappings_are_parsed(load_environment):
    settings = load_environment(
        CORS_ORIGINS="http://localhost:8082, https://app.test",
        SHORT_NUMBER_MAILBOXES='{"000": "dispatch@center.test"}',
    )

    assert settings.cors_origins == ["http://localhost:8082", "https://app.test"]
    assert settings.short_number_mailboxes == {"000": "dispatch@center.test"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SMTP_HOST", ""),
        ("SMTP_PORT", "70000"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_USERNAME", "user-without-password"),
        ("SMTP_CA_FILE", "missing.pem"),
        ("MAIL_FROM", "alerts"),
        ("MAIL_SUBJECT", "Alert\nBcc: a@other.test"),
        ("MAIL_TO_TEMPLATE", "constant@sms.test"),
        ("MAIL_TO_TEMPLATE", "{number}@sms.test"),
        ("ALLOWED_COUNTRIES", "US,UK"),
        ("SHORT_NUMBER_MAILBOXES", '{"9": "a@center.test"}'),
        ("SHORT_NUMBER_MAILBOXES", "911=a@center.test"),
        ("CORS_ORIGINS", "*"),
        ("DATABASE_URL", "mysql://database.test/mileflare"),
        ("DATABASE_URL", "sqlite:///:memory:"),
        ("REDIS_URL", "amqp://broker.test"),
        ("LEASE_SECONDS", "1"),
    ],
)
def test_invalid_variable_is_named_in_the_error(load_environment, name, value):
    with pytest.raises(SettingsError, match=name):
        load_environment(**{name: value})


@pytest.mark.parametrize(("security", "password"), [("none", "secret"), ("tls", "contraseña")])
def test_unusable_password_is_refused_and_not_printed(load_environment, security, password):
    with pytest.raises(SettingsError, match="SMTP_PASSWORD") as error_info:
        load_environment(SMTP_SECURITY=security, SMTP_USERNAME="user", SMTP_PASSWORD=password)

    assert password not in str(error_info.value)


def test_server_exits_at_startup_with_invalid_settings(deployment):
    process = deployment.start_process("gunicorn", port=0, mail_from="alerts")

    assert process.wait(timeout=60) != 0
    assert "MAIL_FROM" in deployment.read_log()
