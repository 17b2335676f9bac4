from typing import Any

from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.core.time import get_istanbul_date
from terazi.lawyers.choices import Area, LateCancellationPolicy, VerificationStatus
from terazi.lawyers.fields import (
    CityField,
    DisplayNameField,
    RegistryNoField,
    SlotTimeField,
    UniqueListField,
    create_fee_field,
    validate_half_hour,
)
from terazi.lawyers.reference_data import BAR_ASSOCIATIONS, LANGUAGES
from terazi.lawyers.slots import WeeklyBlock

MIN_ADMITTED_YEAR = 1950
MAX_BLOCK_COUNT = 336
MAX_EXCEPTION_DATE_COUNT = 400
MAX_CLOSED_SLOT_COUNT = 1000


class FeesSerializer(CamelCaseSerializer):
    """Fees in kuruş. Null means that the consultation type is not offered."""

    video = create_fee_field("video_fee_kurus")
    voice = create_fee_field("voice_fee_kurus")
    message = create_fee_field("message_fee_kurus")


class LawyerFactsSerializer(CamelCaseSerializer):
    """The fields that every representation of a lawyer has."""

    id = serializers.UUIDField(source="pk")
    display_name = serializers.CharField()
    photo_url = serializers.CharField(allow_null=True, help_text="Relative to the API address.")
    areas = serializers.ListField(child=serializers.ChoiceField(Area.choices))
    city = serializers.CharField()
    languages = serializers.ListField(child=serializers.CharField())


class LawyerProfileSerializer(LawyerFactsSerializer):
    """A profile as its owner sees it."""

    large_photo_url = serializers.CharField(allow_null=True)
    bar_association = serializers.CharField()
    registry_no = serializers.CharField()
    admitted_year = serializers.IntegerField(allow_null=True)
    verification = serializers.ChoiceField(VerificationStatus.choices)
    reject_reason = serializers.CharField()
    submitted_at = serializers.DateTimeField(allow_null=True)
    online = serializers.BooleanField(help_text="The state of the lawyer's toggle.")
    fees = FeesSerializer(source="*")
    late_cancellation_policy = serializers.ChoiceField(LateCancellationPolicy.choices)


class LawyerProfileChangesSerializer(CamelCaseSerializer):
    display_name = DisplayNameField(max_length=80)
    areas = UniqueListField(child=serializers.ChoiceField(Area.choices), min_length=1)
    city = CityField()
    languages = UniqueListField(child=serializers.ChoiceField(LANGUAGES), min_length=1)
    bar_association = serializers.ChoiceField(BAR_ASSOCIATIONS)
    registry_no = RegistryNoField()
    admitted_year = serializers.IntegerField(min_value=MIN_ADMITTED_YEAR)
    online = serializers.BooleanField()
    fees = FeesSerializer(source="*")
    late_cancellation_policy = serializers.ChoiceField(LateCancellationPolicy.choices)

    def validate_admitted_year(self, year: int) -> int:
        if year > get_istanbul_date().year:
            raise serializers.ValidationError(f"year={year} is in the future.", code="max_value")
        return year


class PhotoUploadSerializer(CamelCaseSerializer):
    photo = serializers.FileField(help_text="JPEG, PNG, WebP or HEIC; 15 MB and 64 MP at most.")


class AvailabilityBlockSerializer(CamelCaseSerializer):
    """Weekly hours in Europe/Istanbul. When `end` <= `start`, the block ends on the next day."""

    weekday = serializers.IntegerField(min_value=0, max_value=6, help_text="0 is Monday.")
    start = SlotTimeField()
    end = SlotTimeField()


class AvailabilitySerializer(CamelCaseSerializer):
    blocks = AvailabilityBlockSerializer(many=True)
    exception_dates = serializers.ListField(child=serializers.DateField())
    closed_slots = serializers.ListField(child=serializers.DateTimeField())
    weekly_slot_times = serializers.ListField(
        child=serializers.ListField(child=SlotTimeField()),
        help_text="For each weekday, Monday first, the times at which `blocks` start a slot.",
    )


class AvailabilityChangesSerializer(CamelCaseSerializer):
    """Each list that is present replaces the stored list."""

    blocks = serializers.ListField(
        child=AvailabilityBlockSerializer(), max_length=MAX_BLOCK_COUNT, required=False
    )
    exception_dates = serializers.ListField(
        child=serializers.DateField(), max_length=MAX_EXCEPTION_DATE_COUNT, required=False
    )
    closed_slots = serializers.ListField(
        child=serializers.DateTimeField(validators=[validate_half_hour]),
        max_length=MAX_CLOSED_SLOT_COUNT,
        required=False,
    )

    def validate_blocks(self, blocks: list[dict[str, Any]]) -> list[WeeklyBlock]:
        return [WeeklyBlock(**block) for block in blocks]


class ProfileChoicesSerializer(CamelCaseSerializer):
    cities = serializers.ListField(child=serializers.CharField())
    bar_associations = serializers.ListField(child=serializers.CharField())
    languages = serializers.ListField(child=serializers.CharField())
