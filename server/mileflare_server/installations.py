"""Registration and lookup of installations."""

from sqlalchemy import select

from .auth import Token
from .database import build_upsert, db
from .limits import count_registration
from .models import Installation, generate_id


def register_installation(token: Token) -> str:
    """Return the id of the token's installation, creating it if it is unknown.

    The upsert locks the installation's row until the caller commits, so concurrent requests
    can neither store one message twice nor exceed a limit.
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


def find_installation_id(token: Token) -> str | None:
    return db.session.scalar(
        select(Installation.id).where(Installation.token_hash == token.compute_hash())
    )
