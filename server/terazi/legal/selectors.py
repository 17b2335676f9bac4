from dataclasses import dataclass

from django.conf import settings


@dataclass(frozen=True)
class Operator:
    """The company that runs this server, and the data controller under KVKK."""

    name: str
    address: str
    email: str
    mersis_number: str
    kep_address: str


def get_operator() -> Operator:
    return Operator(
        name=settings.OPERATOR_NAME,
        address=settings.OPERATOR_ADDRESS,
        email=settings.OPERATOR_EMAIL,
        mersis_number=settings.OPERATOR_MERSIS_NUMBER,
        kep_address=settings.OPERATOR_KEP_ADDRESS,
    )
