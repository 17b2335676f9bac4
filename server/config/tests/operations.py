"""The operations of openapi.yaml, by operation id."""

import re
from dataclasses import dataclass
from pathlib import Path

import yaml

OPENAPI_PATH = Path(__file__).resolve().parents[2] / "openapi.yaml"


@dataclass
class Operation:
    method: str
    path: str
    is_multipart: bool

    def send_request(self, api_client, scenario, body=None):
        """Send the operation as the scenario's actor, about the scenario's rows."""
        url = re.sub(
            r"\{(\w+)\}", lambda match: scenario.get_path_parameter(self.path, match[1]), self.path
        )
        token = scenario.create_token()
        options = {"headers": {"Authorization": f"Bearer {token}"} if token else {}}
        if self.is_multipart:
            options["format"] = "multipart"
        return getattr(api_client, self.method)(url, body, **options)


OPERATIONS = {
    definition["operationId"]: Operation(
        method=method,
        path=path,
        is_multipart="multipart/form-data" in definition.get("requestBody", {}).get("content", {}),
    )
    for path, definitions in yaml.safe_load(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, definition in definitions.items()
}
