from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from terazi.accounts.models import Role, User


class HasRole(BasePermission):
    allowed_roles: tuple[Role, ...]

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.role in self.allowed_roles


class IsClient(HasRole):
    allowed_roles = (Role.CLIENT,)


class IsLawyer(HasRole):
    allowed_roles = (Role.LAWYER,)


class IsVerifier(HasRole):
    allowed_roles = (Role.VERIFIER,)


class IsClientOrLawyer(HasRole):
    allowed_roles = (Role.CLIENT, Role.LAWYER)
