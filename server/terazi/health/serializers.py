from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer


class HealthSerializer(CamelCaseSerializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()
    periodic_tasks = serializers.BooleanField()
