from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer


class OperatorSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    address = serializers.CharField()
    email = serializers.CharField()
    mersis_number = serializers.CharField()
    kep_address = serializers.CharField()
