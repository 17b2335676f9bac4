"""drf-spectacular postprocessing hooks."""

import re
from collections.abc import Iterator
from typing import Any

from terazi.core.camel_case import convert_keys_to_camel_case, to_camel_case

Schema = dict[str, Any]

ERROR_RESPONSE_SCHEMA = {
    "type": "object",
    "required": ["type", "errors"],
    "properties": {
        "type": {"type": "string", "enum": ["validation_error", "client_error", "server_error"]},
        "errors": {
            "type": "array",
            "items": {
                "type": "object",
                "required": ["code", "detail", "attr"],
                "properties": {
                    "code": {"type": "string"},
                    "detail": {"type": "string"},
                    "attr": {"type": "string", "nullable": True},
                },
            },
        },
    },
}


def convert_names_to_camel_case(result: Schema, **_: Any) -> Schema:
    for component in result["components"].get("schemas", {}).values():
        if "properties" in component:
            component["properties"] = convert_keys_to_camel_case(component["properties"])
        if "required" in component:
            component["required"] = [to_camel_case(name) for name in component["required"]]
    for operation in _iterate_operations(result):
        for parameter in operation.get("parameters", []):
            parameter["name"] = to_camel_case(parameter["name"])
    result["paths"] = {
        re.sub(r"\{\w+\}", lambda match: to_camel_case(match[0]), path): operations
        for path, operations in result["paths"].items()
    }
    return result


def add_error_responses(result: Schema, **_: Any) -> Schema:
    result["components"].setdefault("schemas", {})["ErrorResponse"] = ERROR_RESPONSE_SCHEMA
    result["components"]["responses"] = {
        "Error": {
            "description": "The request was refused.",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
            },
        }
    }
    for operation in _iterate_operations(result):
        operation["responses"]["4XX"] = {"$ref": "#/components/responses/Error"}
    return result


def _iterate_operations(schema: Schema) -> Iterator[Schema]:
    for operations in schema["paths"].values():
        yield from operations.values()
