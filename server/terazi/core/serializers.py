"""Base serializers: snake_case field names in Python, camelCase names on the wire."""

from collections.abc import Mapping
from typing import Any

from django.http import QueryDict
from rest_framework import serializers

from terazi.core.camel_case import convert_keys_to_camel_case, to_camel_case


class CamelCaseSerializer(serializers.Serializer):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        return convert_keys_to_camel_case(super().to_representation(instance))

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, Mapping):
            data = self._convert_keys_to_field_names(data)
        return super().to_internal_value(data)

    def _convert_keys_to_field_names(self, data: Mapping[str, Any]) -> Mapping[str, Any]:
        field_names = {to_camel_case(name): name for name, _ in self.fields.items()}
        keys = field_names.keys() & data.keys()
        if not isinstance(data, QueryDict):
            return {field_names[key]: data[key] for key in keys}
        form_data = QueryDict(mutable=True)
        for key in keys:
            form_data.setlist(field_names[key], data.getlist(key))
        return form_data


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, **serializer_options: Any
) -> dict[str, Any]:
    """Return `data` validated, with snake_case keys, or raise ValidationError."""
    serializer = serializer_class(data=data, **serializer_options)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
