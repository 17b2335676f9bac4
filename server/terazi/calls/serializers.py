from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.encryption.fields import Base64Field, NonceField

MAX_SIGNAL_SIZE_BYTES = 40 * 1024
MAX_TOKEN_LENGTH = 200


class CreateCallJoinSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()


class IceServerSerializer(CamelCaseSerializer):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField()
    credential = serializers.CharField()


class CallJoinSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField(help_text="Counts the user's joins of this call, from 1.")
    token = serializers.CharField()
    expires_at = serializers.DateTimeField()
    ice_servers = IceServerSerializer(many=True)


class CallFrameSerializer(CamelCaseSerializer):
    consultation_id = serializers.UUIDField()
    token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class SignalFrameSerializer(CallFrameSerializer):
    nonce = NonceField()
    ciphertext = Base64Field(max_bytes=MAX_SIGNAL_SIZE_BYTES)


class HeartbeatFrameSerializer(CallFrameSerializer):
    is_connected = serializers.BooleanField()
