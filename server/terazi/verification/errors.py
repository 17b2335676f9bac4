from terazi.core.errors import DomainError


class ApplicationIncompleteError(DomainError):
    default_code = "application_incomplete"


class ApplicationChangedError(DomainError):
    default_code = "application_changed"


class ApplicationAlreadyDecidedError(DomainError):
    default_code = "application_already_decided"


class RegistryNoTakenError(DomainError):
    default_code = "registry_no_taken"
    default_detail = "A verified profile has the same bar_association and registry_no."


class NotRevocableError(DomainError):
    default_code = "verification_not_revocable"
    default_detail = "The lawyer has no unrevoked approval."
