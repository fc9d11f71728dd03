from rest_framework import serializers

from accounts.services import TokenPair


class TokenPairSerializer(serializers.Serializer[TokenPair]):
    access = serializers.CharField(help_text="The bearer token for other calls.")
    refresh = serializers.CharField(help_text="The token that `POST /account/token` exchanges for a new pair.")


class TokenRefreshRequestSerializer(serializers.Serializer[None]):
    refresh = serializers.CharField(min_length=1)
