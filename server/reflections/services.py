import logging
import unicodedata

from django.core.mail import mail_admins
from django.db import connection

from accounts.models import Account
from reflections.errors import MailUnavailableError, ModelFailedError, ModelTimeoutError, SelfHarmDetectedError
from reflections.model_client import request_completion
from reflections.prompt import SELF_HARM_SIGNAL, ReflectionInput, build_messages
from subscriptions.quota import consume_daily_quota

logger = logging.getLogger(__name__)

# Phone keyboards insert typographic quotation marks, and models often reply with the ASCII ones.
ASCII_QUOTATION_MARKS = str.maketrans("\u2018\u2019\u201c\u201d", "''\"\"")


def generate_reflection(account: Account, reflection_input: ReflectionInput) -> str:
    # A failed call can be billed too, so the quota is not refunded.
    consume_daily_quota(account)
    # Hundreds of requests wait on the model at once, and the database pool is far smaller.
    connection.close()

    try:
        reply = request_completion(build_messages(reflection_input))
        _validate_reply(reply, reflection_input.goal)
    except (ModelFailedError, ModelTimeoutError) as error:
        logger.warning("No reflection was generated: %s", error)
        raise
    return reply


def report_reflection(text: str) -> None:
    """Mail `text` to the operators directly, because a queue would store it."""
    try:
        mail_admins("Reported reflection", f"A user reported this text as an AI reflection:\n\n{text}\n")
    except OSError as error:
        logger.error("Mailing a report failed with %s.", type(error).__name__)
        raise MailUnavailableError from None


def _validate_reply(reply: str, goal_title: str) -> None:
    if SELF_HARM_SIGNAL in reply:
        raise SelfHarmDetectedError
    if not reply:
        raise ModelFailedError("The model's reply is empty.")
    # The prompt requires the title, so its absence identifies a refusal that arrives as ordinary content.
    if _normalize_text(goal_title).rstrip(".!?。") not in _normalize_text(reply):
        raise ModelFailedError("The model's reply does not contain the goal title.")


def _normalize_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold().translate(ASCII_QUOTATION_MARKS)
    return " ".join(folded_text.split())
