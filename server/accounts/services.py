from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils import timezone
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken, TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import Account


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def create_account() -> TokenPair:
    return _issue_tokens(Account.objects.create(tokens_expire_at=_calculate_token_expiry()))


def refresh_tokens(encoded_refresh_token: str) -> TokenPair:
    """Issue a new pair. The old refresh token stays valid, so a lost response cannot lock the account out."""
    try:
        refresh_token = RefreshToken(encoded_refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidToken(str(error)) from error

    account: Account = JWTAuthentication().get_user(refresh_token)  # type: ignore[assignment]
    Account.objects.filter(pk=account.pk).update(tokens_expire_at=_calculate_token_expiry())
    return _issue_tokens(account)


def _calculate_token_expiry() -> datetime:
    return timezone.now() + settings.SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"]


def _issue_tokens(account: Account) -> TokenPair:
    refresh_token = RefreshToken.for_user(account)
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token))
