"""Serializer fields, each declaring one input's rules for every request that takes it."""

from datetime import date
from typing import Any

from rest_framework import serializers

from terazi.accounts.contacts import normalize_email_or_phone
from terazi.core.time import get_istanbul_date

MINIMUM_AGE_YEARS = 18
EARLIEST_BIRTH_DATE = date(1900, 1, 1)
MAX_PASSWORD_LENGTH = 128


def calculate_age(*, birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - int(is_before_birthday)


class EmailOrPhoneField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email_or_phone(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, write_only=True)


class BirthDateField(serializers.DateField):
    default_error_messages = {
        "under_age": f"The age on today's Istanbul date is below {MINIMUM_AGE_YEARS} years.",
        "birth_date_invalid": f"The date is before {EARLIEST_BIRTH_DATE}.",
    }

    def to_internal_value(self, value: Any) -> date:
        birth_date = super().to_internal_value(value)
        if birth_date < EARLIEST_BIRTH_DATE:
            self.fail("birth_date_invalid")
        if calculate_age(birth_date=birth_date, today=get_istanbul_date()) < MINIMUM_AGE_YEARS:
            self.fail("under_age")
        return birth_date


class ConsentField(serializers.BooleanField):
    default_error_messages = {"consent_required": "The value must be true."}

    def to_internal_value(self, data: Any) -> bool:
        if data is not True:
            self.fail("consent_required")
        return True


class SingleLineField(serializers.CharField):
    """Collapses line breaks and repeated spaces."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())
