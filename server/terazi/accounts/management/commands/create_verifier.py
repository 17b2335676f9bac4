from datetime import date
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from terazi.accounts.errors import ContactTakenError
from terazi.accounts.management.arguments import parse_email_or_phone
from terazi.accounts.services import create_verifier


class Command(BaseCommand):
    help = "Create a verifier, who then chooses a password with 'Forgot password' in the app."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email_or_phone", type=parse_email_or_phone)
        parser.add_argument("--full-name", required=True)
        parser.add_argument(
            "--birth-date", required=True, type=date.fromisoformat, metavar="YYYY-MM-DD"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            user = create_verifier(
                email_or_phone=options["email_or_phone"],
                full_name=options["full_name"],
                birth_date=options["birth_date"],
            )
        except ContactTakenError:
            raise CommandError("An account with this email_or_phone exists.") from None
        self.stdout.write(
            f"Created verifier user_id={user.id}. Set the password with 'Forgot password'."
        )
