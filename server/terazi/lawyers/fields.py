"""Serializer fields that normalize a lawyer's input before they validate it."""

import re
import unicodedata
from datetime import datetime, time
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from terazi.lawyers.reference_data import CITIES
from terazi.lawyers.search import fold_text
from terazi.lawyers.slots import SLOT_MINUTES

MAX_FEE_KURUS = 100_000_000
CITIES_BY_FOLDED_NAME = {fold_text(city): city for city in CITIES}

TITLE_PREFIX_PATTERN = re.compile(r"^(av\.\s*|av\s+|avukat\s+)", re.IGNORECASE)
# Two or more words of letters. Digits and symbols would allow advertising in the name.
FULL_NAME_PATTERN = re.compile(r"[^\W\d_]+([ .'’-]+[^\W\d_]+)+\.?")
REGISTRY_NO_PATTERN = re.compile(r"[0-9]{1,7}")


class DisplayNameField(serializers.CharField):
    """A full name without the title "Av.", which the app adds."""

    default_error_messages = {"invalid_display_name": "Expected two or more words of letters."}

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFC", super().to_internal_value(data))
        name = TITLE_PREFIX_PATTERN.sub("", " ".join(text.split()))
        if not FULL_NAME_PATTERN.fullmatch(name):
            self.fail("invalid_display_name")
        return name


class RegistryNoField(serializers.CharField):
    """Digits without separators or leading zeros, so that equal numbers are equal strings."""

    default_error_messages = {"invalid_registry_no": "Expected a number of 1 to 7 digits."}

    def to_internal_value(self, data: Any) -> str:
        digits = re.sub(r"[\s.]", "", super().to_internal_value(data)).lstrip("0")
        if not REGISTRY_NO_PATTERN.fullmatch(digits):
            self.fail("invalid_registry_no")
        return digits


class CityField(serializers.ChoiceField):
    """A province, matched without regard to case or diacritics."""

    def __init__(self, **field_options: Any) -> None:
        super().__init__(CITIES, **field_options)

    def to_internal_value(self, data: Any) -> str:
        folded_name = fold_text(str(data).strip())
        return super().to_internal_value(CITIES_BY_FOLDED_NAME.get(folded_name, data))


class UniqueListField(serializers.ListField):
    def to_internal_value(self, data: Any) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))


def create_fee_field(source: str) -> serializers.IntegerField:
    return serializers.IntegerField(
        source=source, min_value=1, max_value=MAX_FEE_KURUS, allow_null=True
    )


def validate_half_hour(value: time | datetime) -> None:
    if value.minute % SLOT_MINUTES or value.second or value.microsecond:
        raise serializers.ValidationError(
            f"Expected minute 0 or 30, got value={value}.", code="not_on_half_hour"
        )


# OpenAPI's "time" format requires seconds and a UTC offset.
@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[03]0$"})
class SlotTimeField(serializers.TimeField):
    format = "%H:%M"
    default_validators = [validate_half_hour]
