from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from terazi.consultations.billing import refund_consultation
from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.models import Consultation


class Command(BaseCommand):
    help = "Refund a consultation's captured payment in full. The worker calls the gateway."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("consultation_id", type=UUID)

    def handle(self, *args: Any, consultation_id: UUID, **options: Any) -> None:
        try:
            refund_consultation(consultation_id=consultation_id)
        except Consultation.DoesNotExist:
            raise CommandError(f"Unknown consultation_id={consultation_id}.") from None
        except ActionNotPermittedError as error:
            raise CommandError(error.detail) from None
        self.stdout.write(f"Refund requested for consultation_id={consultation_id}.")
