from uuid import UUID

from terazi.calls.ice_servers import IceServer, create_ice_servers
from terazi.consultations.tests.helpers import NOW


def test_credential_is_the_hmac_of_the_username(settings):
    settings.TURN_URLS = ["turn:turn.terazi.test"]
    settings.TURN_SECRET = "turn-secret"

    assert create_ice_servers(participant_id=UUID(int=1), expires_at=NOW) == [
        IceServer(
            urls=["turn:turn.terazi.test"],
            username="1801465200:00000000-0000-0000-0000-000000000001",
            # printf USERNAME | openssl dgst -sha1 -hmac turn-secret -binary | base64
            credential="zbmW0oql5NmtxHA6//rf+ZEOwFI=",
        )
    ]
