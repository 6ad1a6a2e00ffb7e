import hashlib

import pytest

from mileflare_server.database import db
from mileflare_server.models import Message
from mileflare_server.retention import purge_expired_records

from .support.clients import TEXT, AppClient, HttpClient, get_error, list_rows, run_job
from .support.network import wait_until

PERSONAL_DATA = ["Dana Reyes", "37.42210", "2025550143"]


@pytest.fixture
def sqlite_client(build_app, tmp_path):
    return AppClient(build_app(database_url=f"sqlite:///{tmp_path}/privacy.sqlite3"))


def read_sqlite_files(directory):
    return "".join(path.read_text("latin-1") for path in directory.glob("privacy.sqlite3*"))


def find_values(content, values):
    return [value for value in values if value in content]


def test_text_and_recipient_are_erased_once_sent(app, client):
    client.post_sms()

    [message] = list_rows(app, Message)
    assert (message.text, message.recipient, message.mailbox) == ("", "", "")


def test_token_is_never_stored(sqlite_client, tmp_path):
    sqlite_client.post_sms()

    assert sqlite_client.token not in read_sqlite_files(tmp_path)


def test_stored_hashes_differ_between_installations(app):
    AppClient(app).post_sms()
    AppClient(app).post_sms()

    first, second = list_rows(app, Message)
    assert first.recipient_hash != second.recipient_hash
    assert first.text_hash != second.text_hash


def test_purge_erases_a_sent_text_from_the_sqlite_files(sqlite_client, tmp_path):
    sqlite_client.post_sms()

    run_job(sqlite_client.app, purge_expired_records)

    assert find_values(read_sqlite_files(tmp_path), PERSONAL_DATA) == []


def test_delete_me_erases_the_bytes_from_the_sqlite_files(sqlite_client, smtp, tmp_path):
    smtp.stop_listening()
    sqlite_client.post_sms()
    token_hash = hashlib.sha256(sqlite_client.token.encode()).hexdigest()
    values = [*PERSONAL_DATA, token_hash, "incident-1"]
    assert find_values(read_sqlite_files(tmp_path), values) == values

    sqlite_client.send_request("DELETE", "/me")

    assert find_values(read_sqlite_files(tmp_path), values) == []


def test_delete_me_erases_copies_in_unallocated_sqlite_space(sqlite_client, tmp_path):
    sqlite_client.post_sms()
    # A page split leaves such a copy only occasionally. This leaves one every time.
    with sqlite_client.app.app_context(), db.engine.connect() as connection:
        connection.connection.executescript("""
            PRAGMA secure_delete = OFF;
            CREATE TABLE stale_copy AS SELECT * FROM messages;
            DROP TABLE stale_copy;
            PRAGMA secure_delete = ON;
        """)

    sqlite_client.send_request("DELETE", "/me")

    assert find_values(read_sqlite_files(tmp_path), ["incident-1"]) == []


def test_database_error_is_logged_without_personal_data(app, client, caplog):
    with app.app_context(), db.engine.begin() as connection:
        connection.exec_driver_sql("CREATE UNIQUE INDEX failing_index ON messages (incident_id)")
    client.post_sms(text="First.")

    response = client.post_sms()

    assert get_error(response) == (500, "internal_server_error")
    logged_exception = caplog.text.partition("Exception on /sms")[2]
    assert "INSERT INTO messages" in logged_exception
    assert find_values(logged_exception, PERSONAL_DATA) == []


def test_server_log_holds_no_token_text_or_number(deployment, smtp, open_socket):
    base_url, client = deployment.start_server(), HttpClient()
    client.post_sms(base_url)
    open_socket(base_url, {"token": client.token})
    wait_until(lambda: "finished: sent" in deployment.read_log())

    smtp.replies["RCPT"] = "550 5.1.1 <12025550143@sms.test> does not exist"
    client.post_sms(base_url, text=f"{TEXT} Second.")
    wait_until(lambda: "finished: recipient_rejected" in deployment.read_log())

    assert find_values(deployment.read_log(), [*PERSONAL_DATA, client.token]) == []
