from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.lawyers.choices import Area


class AuthSerializer(CamelCaseSerializer):
    token = serializers.CharField()


class PresenceWatchSerializer(CamelCaseSerializer):
    area = serializers.ChoiceField(Area.choices, allow_null=True)
