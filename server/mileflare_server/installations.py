"""Registration and lookup of installations."""

from sqlalchemy import bindparam, select, text

from .auth import Token
from .database import db
from .limits import count_registration
from .models import Installation, generate_id

SELECT_ID = select(Installation.id).where(Installation.token_hash == bindparam("token_hash"))
# Both databases accept this SQL, for which SQLAlchemy has no portable construct.
UPSERT_INSTALLATION = text("""
    INSERT INTO installations (id, token_hash) VALUES (:new_id, :token_hash)
    ON CONFLICT (token_hash) DO UPDATE SET token_hash = excluded.token_hash
    RETURNING id
""")


def find_installation_id(token: Token) -> str | None:
    return db.session.scalar(SELECT_ID, {"token_hash": token.compute_hash()})


def register_installation(token: Token) -> None:
    if find_installation_id(token) is None:
        lock_installation(token)
        db.session.commit()


def lock_installation(token: Token) -> str:
    """Lock the token's installation until the caller commits, and return its id.

    The upsert takes the lock in SQLite too, which has no SELECT FOR UPDATE, and it creates the
    row for an unknown token.
    """
    new_id = generate_id()
    installation_id: str = (
        db.session.connection()
        .execute(UPSERT_INSTALLATION, {"new_id": new_id, "token_hash": token.compute_hash()})
        .scalar_one()
    )
    if installation_id == new_id:
        count_registration()
    return installation_id
