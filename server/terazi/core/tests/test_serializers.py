import pytest
from django.http import QueryDict
from rest_framework import serializers

from terazi.core.errors import format_error
from terazi.core.serializers import CamelCaseSerializer, validate_input


class ExampleSerializer(CamelCaseSerializer):
    fee_kurus = serializers.IntegerField()
    wrapped_keys = serializers.DictField(required=False)


def test_output_converts_field_names_but_not_map_keys():
    data = ExampleSerializer({"fee_kurus": 1, "wrapped_keys": {"user_one": "a"}}).data

    assert data == {"feeKurus": 1, "wrappedKeys": {"user_one": "a"}}


def test_input_converts_field_names_but_not_map_keys():
    data = validate_input(ExampleSerializer, {"feeKurus": 1, "wrappedKeys": {"userOne": "a"}})

    assert data == {"fee_kurus": 1, "wrapped_keys": {"userOne": "a"}}


def test_query_parameter_names_are_converted():
    assert validate_input(ExampleSerializer, QueryDict("feeKurus=5"))["fee_kurus"] == 5


def test_error_names_the_field_in_camel_case():
    with pytest.raises(serializers.ValidationError) as error_info:
        validate_input(ExampleSerializer, {})

    assert format_error(error_info.value) == {
        "type": "validation_error",
        "errors": [{"code": "required", "detail": "This field is required.", "attr": "feeKurus"}],
    }
