from collections.abc import Mapping
from functools import lru_cache
from typing import Any


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def convert_keys_to_camel_case(data: Mapping[str, Any]) -> dict[str, Any]:
    """Convert the top-level keys only, so that the keys of nested maps are preserved."""
    return {to_camel_case(key): value for key, value in data.items()}
