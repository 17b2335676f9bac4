from argparse import ArgumentTypeError

from django.core.exceptions import ValidationError

from terazi.accounts.contacts import normalize_email_or_phone


def parse_email_or_phone(text: str) -> str:
    try:
        return normalize_email_or_phone(text)
    except ValidationError as error:
        raise ArgumentTypeError(error.messages[0]) from None
