from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.lawyers.choices import Area, LateCancellationPolicy
from terazi.lawyers.fields import CityField
from terazi.lawyers.reference_data import LANGUAGES
from terazi.lawyers.serializers import FeesSerializer, LawyerFactsSerializer


class LawyerFiltersSerializer(CamelCaseSerializer):
    area = serializers.ChoiceField(Area.choices, required=False)
    city = CityField(required=False)
    language = serializers.ChoiceField(LANGUAGES, required=False)
    online = serializers.BooleanField(required=False, help_text="True omits offline lawyers.")
    max_fee = serializers.IntegerField(
        min_value=0, required=False, help_text="In kuruş; compared with the lowest offered fee."
    )


class LawyerSummarySerializer(LawyerFactsSerializer):
    fees = FeesSerializer(source="*")
    online = serializers.BooleanField(source="is_online")


class LawyerSerializer(LawyerSummarySerializer):
    large_photo_url = serializers.CharField(allow_null=True)
    bar_association = serializers.CharField()
    admitted_year = serializers.IntegerField()
    late_cancellation_policy = serializers.ChoiceField(LateCancellationPolicy.choices)


class SlotSerializer(CamelCaseSerializer):
    start = serializers.DateTimeField()
