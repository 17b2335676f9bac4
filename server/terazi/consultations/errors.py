from rest_framework import status

from terazi.core.errors import DomainError


class SlotTakenError(DomainError):
    default_code = "slot_taken"
    default_detail = "The lawyer has another consultation in the requested time range."


class SlotUnavailableError(DomainError):
    default_code = "slot_unavailable"
    default_detail = "start is not one of the lawyer's slots within the booking window."


class ClientOverlapError(DomainError):
    default_code = "client_overlap"
    default_detail = "The client has another consultation in the requested time range."


class FeeChangedError(DomainError):
    default_code = "fee_changed"
    default_detail = "feeKurus differs from the lawyer's current fee."


class TypeNotOfferedError(DomainError):
    default_code = "type_not_offered"
    default_detail = "The lawyer has no fee for the requested type."


class AreaNotOfferedError(DomainError):
    default_code = "area_not_offered"
    default_detail = "area is not one of the lawyer's practice areas."


class LawyerOfflineError(DomainError):
    default_code = "lawyer_offline"
    default_detail = "mode=instant requires a lawyer who is online."


class HoldLimitReachedError(DomainError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "hold_limit_reached"
    default_detail = "The client has reached the daily limit of unpaid holds."


class FullNameRequiredError(DomainError):
    default_code = "full_name_required"
    default_detail = "The client's fullName must be set before payment."


class HoldExpiredError(DomainError):
    default_code = "hold_expired"
    default_detail = "The consultation ended before it was paid."


class ActionNotPermittedError(DomainError):
    default_code = "action_not_permitted"
    default_detail = "The action is not among the consultation's permitted actions."


class CancellationCostChangedError(DomainError):
    default_code = "cancellation_cost_changed"
    default_detail = "The cancellation cost exceeds costKurus."


class ConsultationInProgressError(DomainError):
    default_code = "consultation_in_progress"
    default_detail = "The user has a consultation with status=in_progress."


class InvalidTransitionError(Exception):
    """A programming error: services check the permitted actions before a transition."""
