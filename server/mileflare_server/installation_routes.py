from http import HTTPStatus

from flask_smorest import Blueprint

from .auth import get_token, token_auth
from .installations import register_installation
from .retention import delete_installation
from .schemas import GatewayCapabilitiesSchema
from .settings import get_settings

blueprint = Blueprint("installation", __name__)


@blueprint.get("/me")
@token_auth.login_required
@blueprint.response(HTTPStatus.OK, GatewayCapabilitiesSchema)
def get_me() -> dict[str, list[str]]:
    """Register the installation, and list what this server can text"""
    register_installation(get_token())
    settings = get_settings()
    return {
        "allowed_countries": settings.allowed_countries,
        "short_numbers": list(settings.short_number_mailboxes),
    }


@blueprint.delete("/me")
@token_auth.login_required
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_me() -> None:
    """Erase the installation's records and stop its queued messages"""
    delete_installation(get_token())
