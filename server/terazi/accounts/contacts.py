"""The canonical form of an e-mail address or phone number, so that each has one account."""

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator

from terazi.core.senders import is_email

DEFAULT_PHONE_REGION = "TR"
# Some countries' mobile numbers are indistinguishable from their fixed lines.
MOBILE_NUMBER_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
)


def normalize_email_or_phone(text: str) -> str:
    """Return a lower-case e-mail address or an E.164 number, or raise ValidationError."""
    if is_email(text):
        return _normalize_email(text)
    if any(character.isalpha() for character in text):
        raise ValidationError("The value has letters but no @.", code="email_invalid")
    return _normalize_phone(text)


def _normalize_email(text: str) -> str:
    # A Turkish keyboard capitalizes "i" as "İ", which str.lower() turns into two code points.
    email = text.strip().replace("İ", "i").lower()
    if not email.isascii():
        raise ValidationError("The e-mail address is not ASCII.", code="email_invalid")
    EmailValidator(code="email_invalid", allowlist=[])(email)
    return email


def _normalize_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise ValidationError("The value is not a complete phone number.", code="phone_invalid")
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise ValidationError("The value is not a mobile number.", code="phone_not_mobile")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
