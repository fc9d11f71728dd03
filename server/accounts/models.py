import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models


class Account(AbstractBaseUser):
    """An anonymous account. Its tokens are its only credentials."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)
    tokens_expire_at = models.DateTimeField(db_index=True, help_text="The expiry of the newest refresh token.")

    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "id"

    def __str__(self) -> str:
        return str(self.id)
