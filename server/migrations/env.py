"""Alembic's entry point, run by `flask db` inside an application context."""

from alembic import context

from mileflare_server.database import db, is_sqlite

with db.engine.connect() as connection:
    if is_sqlite():
        # Batch mode alters a table by copying and dropping it, which must not cascade.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        connection.commit()
        connection.detach()
    context.configure(connection=connection, target_metadata=db.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()
