from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from terazi.accounts.errors import ContactTakenError
from terazi.accounts.management.arguments import parse_email_or_phone
from terazi.accounts.selectors import find_user
from terazi.accounts.services import replace_contact


class Command(BaseCommand):
    help = "Replace an address that its user can no longer read. Verify their identity first."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("current_email_or_phone", type=parse_email_or_phone)
        parser.add_argument("new_email_or_phone", type=parse_email_or_phone)

    def handle(self, *args: Any, **options: Any) -> None:
        user = find_user(email_or_phone=options["current_email_or_phone"])
        if user is None:
            raise CommandError("No account has current_email_or_phone.")
        try:
            replace_contact(user=user, email_or_phone=options["new_email_or_phone"])
        except ContactTakenError:
            raise CommandError("Another account has new_email_or_phone.") from None
        self.stdout.write(f"Changed the address of user_id={user.id}.")
