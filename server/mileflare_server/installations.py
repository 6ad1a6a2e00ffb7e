"""Registration and lookup of installations."""

from sqlalchemy import select

from .auth import Token
from .database import build_upsert, db
from .limits import count_registration
from .models import Installation, generate_id


def find_installation_id(token: Token) -> str | None:
    return db.session.scalar(select(Installation.id).filter_by(token_hash=token.compute_hash()))


def register_installation(token: Token) -> None:
    if find_installation_id(token) is None:
        lock_installation(token)
        db.session.commit()


def lock_installation(token: Token) -> str:
    """Lock the token's installation until the caller commits, and return its id.

    An upsert is the one statement that takes this lock in both databases. It also creates the
    row for an unknown token.
    """
    new_id = generate_id()
    installation_id = db.session.execute(
        build_upsert(Installation)
        .values(id=new_id, token_hash=token.compute_hash())
        .on_conflict_do_update(
            index_elements=[Installation.token_hash], set_={"token_hash": Installation.token_hash}
        )
        .returning(Installation.id)
    ).scalar_one()
    if installation_id == new_id:
        count_registration()
    return installation_id
