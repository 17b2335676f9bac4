import pytest

DOCUMENT_PATHS = ["/legal/privacy", "/legal/terms"]


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
@pytest.mark.parametrize(
    ("language", "expected_statement"),
    [("en", "not a law firm"), ("tr", "Hukuk bürosu değildir")],
)
def test_document_states_that_terazi_is_not_a_law_firm(client, path, language, expected_statement):
    assert expected_statement in client.get(path, {"language": language}).text


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
@pytest.mark.parametrize("tag", ["<h2>", "<p>", "<li>", "<dt>"])
def test_translations_have_the_same_structure(client, path, tag):
    turkish_html = client.get(path, {"language": "tr"}).text
    english_html = client.get(path, {"language": "en"}).text

    assert turkish_html.count(tag) == english_html.count(tag)


def test_unsupported_language_is_served_in_turkish(client):
    assert '<html lang="tr"' in client.get("/legal/privacy", {"language": "../de"}).text


def test_markup_in_the_operator_name_stays_text(client, settings):
    settings.OPERATOR_NAME = "<b>Example</b> & Co"

    assert "&lt;b&gt;Example&lt;/b&gt; &amp; Co" in client.get("/legal/terms").text


def test_operator_details_come_from_settings(client, settings):
    settings.OPERATOR_EMAIL = "privacy@example.com"

    assert client.get("/legal/operator").json()["email"] == "privacy@example.com"
