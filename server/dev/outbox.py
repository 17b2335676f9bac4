"""The log of every mail, SMS and push message that the fakes send, one JSON object per line."""

import json
from pathlib import Path
from typing import Literal

from django.conf import settings
from django.utils import timezone


def get_outbox_path() -> Path:
    return settings.DATA_DIRECTORY / "outbox.jsonl"


def append_to_outbox(
    *, channel: Literal["mail", "sms", "push"], recipient: str, subject: str, body: str
) -> None:
    entry = {
        "channel": channel,
        "recipient": recipient,
        "subject": subject,
        "body": body,
        "sentAt": timezone.now().isoformat(),
    }
    with get_outbox_path().open("a", encoding="utf-8") as outbox_file:
        outbox_file.write(json.dumps(entry, ensure_ascii=False) + "\n")
    single_line_text = " ".join(f"{subject} {body}".split())
    print(f"[{channel} to {recipient}] {single_line_text}", flush=True)


def read_outbox() -> list[dict[str, str]]:
    path = get_outbox_path()
    if not path.exists():
        return []
    with path.open(encoding="utf-8") as outbox_file:
        return [json.loads(line) for line in outbox_file]
