from http import HTTPStatus

from flask_smorest import Blueprint

from .auth import get_token, token_auth
from .installations import register_installation
from .models import FailureCode, MessageStatus
from .recipients import resolve_mailbox
from .request_parser import request_parser
from .results import wait_for_result
from .schemas import SmsRequestSchema, SmsStatusSchema
from .submission import submit_message

blueprint = Blueprint("sms", __name__)
blueprint.ARGUMENTS_PARSER = request_parser


@blueprint.post("/sms")
@token_auth.login_required
@blueprint.arguments(SmsRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SmsStatusSchema)
def post_sms(incident_id: str, recipient: str, text: str) -> dict[str, str | None]:
    """Send a text

    Stores the message and waits up to 2 s for its result. A repeated request returns the
    current status and sends nothing, except that it queues a failed message again.
    """
    register_installation(get_token())
    mailbox = resolve_mailbox(recipient)
    if mailbox is None:
        return {"status": MessageStatus.FAILED, "error": FailureCode.EMERGENCY_NUMBER_UNSUPPORTED}

    message_id = submit_message(get_token(), incident_id, recipient, mailbox, text)
    status, error = wait_for_result(message_id)
    return {"status": status, "error": error}
