from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from knox.models import AuthToken

from terazi.accounts.models import Device, User
from terazi.core.events import get_user_group_name


@transaction.atomic
def create_token(*, user: User, device_name: str = "") -> str:
    """Return a new bearer token. Only its hash is stored."""
    auth_token, token = AuthToken.objects.create(user=user)
    Device.objects.create(token=auth_token, name=device_name)
    return token


def revoke_token(auth_token: AuthToken) -> None:
    """Delete `auth_token` and close its sockets, through the consumer's `close_revoked_token`."""
    group_name = get_user_group_name(auth_token.user_id)
    message = {"type": "close.revoked.token", "token_digest": auth_token.digest}
    auth_token.delete()
    transaction.on_commit(
        lambda: async_to_sync(get_channel_layer().group_send)(group_name, message), robust=True
    )


def revoke_user_tokens(*, user: User, except_token: AuthToken | None = None) -> None:
    for auth_token in AuthToken.objects.filter(user=user):
        if auth_token != except_token:
            revoke_token(auth_token)
