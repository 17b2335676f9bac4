import pytest
from django.core.exceptions import ValidationError

from terazi.accounts.contacts import normalize_email_or_phone


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0532 123 45 67", "+905321234567"),
        ("532 123 45 67", "+905321234567"),
        ("(0532) 123-45-67", "+905321234567"),
        ("+90 532 123 45 67", "+905321234567"),
        ("0090 532 123 45 67", "+905321234567"),
        ("+49 1512 3456789", "+4915123456789"),
        ("+1 202 555 0143", "+12025550143"),
        ("\u202a+90\xa0532\xa0123\xa045\xa067\u202c", "+905321234567"),
        ("Name@Example.com ", "name@example.com"),
        ("İnci@example.com", "inci@example.com"),
    ],
)
def test_typed_address_has_one_canonical_form(text, expected):
    assert normalize_email_or_phone(text) == expected


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("0532 123 45 6", "phone_invalid"),
        ("+", "phone_invalid"),
        ("0212 345 67 89", "phone_not_mobile"),
        ("0850 222 33 44", "phone_not_mobile"),
        ("0900 123 45 67", "phone_not_mobile"),
        ("name.example.com", "email_invalid"),
        ("name@example", "email_invalid"),
        ("name@localhost", "email_invalid"),
        ("ışık@example.com", "email_invalid"),
        ("name@example.com\nBcc: other@example.com", "email_invalid"),
    ],
)
def test_invalid_address_is_refused_with_its_cause(text, expected_code):
    with pytest.raises(ValidationError) as error_info:
        normalize_email_or_phone(text)

    assert error_info.value.code == expected_code
