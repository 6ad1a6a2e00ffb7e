from http import HTTPStatus

from flask_smorest import Blueprint

from .auth import get_token, token_auth
from .retention import delete_incident_messages
from .schemas import URL_SAFE_TEXT

blueprint = Blueprint("incidents", __name__)


@blueprint.delete("/incidents/<incidentId>")
@token_auth.login_required
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_incident(**path_parameters: str) -> None:
    """Erase one incident's messages and stop the queued ones"""
    incident_id = path_parameters["incidentId"]
    # No other id is ever stored, and PostgreSQL raises an error for a NUL character.
    if URL_SAFE_TEXT.fullmatch(incident_id):
        delete_incident_messages(get_token(), incident_id)
