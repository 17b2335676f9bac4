import unicodedata


def fold_text(text: str) -> str:
    """Return `text` in lower case without diacritics, with İ, I and ı all as i."""
    decomposed_text = unicodedata.normalize("NFD", text.lower().replace("ı", "i"))
    return "".join(
        character for character in decomposed_text if not unicodedata.combining(character)
    )
