"""The database connection, and everything that differs between SQLite and PostgreSQL."""

import logging
import sqlite3
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import event

from .models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

logger = logging.getLogger(__name__)

# Requests are greenlets on one thread, and SQLite blocks that thread while it waits for a lock.
# A transaction must therefore end before any sleep or network call.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Keeps texts and numbers out of logged exceptions.
        "hide_parameters": True,
        "pool_pre_ping": database_url.startswith("postgresql"),
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        if is_sqlite():
            event.listen(db.engine, "connect", configure_sqlite)


def is_sqlite() -> bool:
    return db.engine.dialect.name == "sqlite"


def configure_sqlite(connection: sqlite3.Connection, _connection_record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    # A commit survives SIGKILL. Only a power failure can undo one, and the app repeats a queued
    # request. FULL would stall every request on three disk flushes for each message.
    connection.execute("PRAGMA synchronous = NORMAL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")


def erase_deleted_bytes() -> None:
    """Rebuild the SQLite file. `secure_delete` misses the copies of a row that changed pages."""
    if not is_sqlite():
        return
    with db.engine.connect() as connection:
        connection.exec_driver_sql("VACUUM")
    truncate_wal()


def truncate_wal() -> None:
    """Empty SQLite's write-ahead log, which keeps old copies of deleted rows."""
    if not is_sqlite():
        return
    with db.engine.connect() as connection:
        is_busy = connection.exec_driver_sql("PRAGMA wal_checkpoint(TRUNCATE)").scalar()
    if is_busy:
        logger.warning("WAL checkpoint blocked by another connection; the next purge repeats it")
