import json
import os
from uuid import uuid4

from faults.clients import HttpClient, SocketClient
from terazi.encryption.fields import NONCE_SIZE_BYTES, WRAPPED_KEY_SIZE_BYTES
from terazi.encryption.tests.factories import generate_base64

CIPHERTEXT_SIZE_BYTES = 64
DOCUMENT_SIZE_BYTES = 16 * 1024


class ChatWorkload:
    """A client and a lawyer on different server processes write to one thread."""

    def __init__(self, ports: list[int]) -> None:
        self.client = HttpClient(ports[0], role="client")
        self.lawyer = HttpClient(ports[1], role="lawyer")
        self.client_socket = SocketClient(self.client)
        self.lawyer_socket = SocketClient(self.lawyer)
        self.consultation_id = self.create_consultation(starts_in_days=2)
        self.acknowledged_messages: list[dict] = []
        self.contents_by_document_id: dict[str, bytes] = {}

    def create_consultation(self, *, starts_in_days: int) -> str:
        body = {
            "clientId": self.client.account["id"],
            "lawyerId": self.lawyer.account["id"],
            "startsInMinutes": starts_in_days * 24 * 60,
        }
        return self.client.fetch_json("POST", "/dev/consultations", json=body)["id"]

    def send_client_message(self) -> None:
        self._send_message(self.client_socket, self.lawyer.account)

    def send_lawyer_message(self) -> None:
        self._send_message(self.lawyer_socket, self.client.account)

    def upload_document(self) -> None:
        accounts = (self.client.account, self.lawyer.account)
        wrapped_keys = {
            account["id"]: generate_base64(WRAPPED_KEY_SIZE_BYTES) for account in accounts
        }
        fields = self._build_common_fields(*accounts) | {
            "fileName": generate_base64(CIPHERTEXT_SIZE_BYTES),
            "mimeType": "application/pdf",
            "wrappedKeys": json.dumps(wrapped_keys),
        }
        content = os.urandom(DOCUMENT_SIZE_BYTES)
        self.client.fetch_json("PUT", "/documents", data=fields, files={"content": content})
        self.contents_by_document_id[fields["id"]] = content

    def _send_message(self, socket: SocketClient, recipient: dict) -> None:
        message = self._build_common_fields(socket.account, recipient) | {
            "nonce": generate_base64(NONCE_SIZE_BYTES),
            "ciphertext": generate_base64(CIPHERTEXT_SIZE_BYTES),
        }
        acknowledgement = socket.send_frame("message.send", message)
        self.acknowledged_messages.append(acknowledgement | message)

    def _build_common_fields(self, sender: dict, recipient: dict) -> dict[str, str]:
        return {
            "id": str(uuid4()),
            "consultationId": self.consultation_id,
            "senderKeyId": sender["key"]["id"],
            "recipientKeyId": recipient["key"]["id"],
        }
