import csv
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from terazi.accounts.management.arguments import parse_email_or_phone
from terazi.accounts.selectors import find_user
from terazi.payments.selectors import list_payment_attempts, list_pending_payments

COLUMNS = (
    "consultation_id",
    "created_at",
    "amount_kurus",
    "status",
    "provider_ref",
    "pending_operation",
    "attempt_count",
    "next_attempt_at",
    "last_error",
)


class Command(BaseCommand):
    help = "Print payments as tab-separated values."

    def add_arguments(self, parser: CommandParser) -> None:
        filters = parser.add_mutually_exclusive_group(required=True)
        filters.add_argument(
            "--failed", action="store_true", help="whose latest gateway call failed"
        )
        filters.add_argument(
            "--user", type=parse_email_or_phone, help="of the account with this e-mail or phone"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if options["failed"]:
            payments = list_pending_payments().exclude(last_error="")
        elif user := find_user(email_or_phone=options["user"]):
            payments = list_payment_attempts(user=user).order_by("created_at")
        else:
            raise CommandError("No account has the address given in --user.")
        writer = csv.writer(self.stdout, delimiter="\t", lineterminator="\n")
        writer.writerow(COLUMNS)
        writer.writerows(payments.values_list(*COLUMNS))
