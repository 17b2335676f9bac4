import pytest
from rest_framework.exceptions import ParseError

from terazi.core.json import parse_json


def create_nested_arrays(depth):
    return "[" * depth + "]" * depth


def test_nesting_at_the_limit_is_parsed(settings):
    assert isinstance(parse_json(create_nested_arrays(settings.MAX_JSON_DEPTH)), list)


@pytest.mark.parametrize("excess_depth", [1, 100_000])
def test_nesting_above_the_limit_is_refused(settings, excess_depth):
    with pytest.raises(ParseError):
        parse_json(create_nested_arrays(settings.MAX_JSON_DEPTH + excess_depth))


@pytest.mark.parametrize("text", [b"", b"{", b"NaN", b'"\xff"'])
def test_malformed_json_is_refused(text):
    with pytest.raises(ParseError):
        parse_json(text)
