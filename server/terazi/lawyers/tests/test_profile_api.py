import pytest

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory

PROFILE_PATH = "/me/lawyer-profile"


def test_new_lawyer_has_draft_profile(create_api_client):
    response = create_api_client(UserFactory(role=Role.LAWYER)).get(PROFILE_PATH)

    assert response.json()["verification"] == "draft"


@pytest.mark.parametrize("role", [Role.CLIENT, Role.VERIFIER])
def test_other_roles_get_403(create_api_client, role):
    assert create_api_client(UserFactory(role=role)).get(PROFILE_PATH).status_code == 403


@pytest.mark.parametrize(
    "changes",
    [{"displayName": "Elif Demir"}, {"barAssociation": "Ankara Barosu"}, {"registryNo": "7"}],
)
def test_identity_change_returns_verified_profile_to_submitted(lawyer_api, changes):
    assert lawyer_api.patch(PROFILE_PATH, changes).json()["verification"] == "submitted"


@pytest.mark.parametrize(
    "changes", [{"displayName": " Av. Elif  Karaca"}, {"city": "Bursa"}, {"areas": ["tax"]}]
)
def test_other_change_keeps_verification(lawyer_api, changes):
    assert lawyer_api.patch(PROFILE_PATH, changes).json()["verification"] == "verified"


def test_verification_is_read_only(create_api_client):
    api_client = create_api_client(UserFactory(role=Role.LAWYER))

    response = api_client.patch(PROFILE_PATH, {"verification": "verified"})

    assert response.json()["verification"] == "draft"


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("displayName", "Av.Ayşe\n Nur  Işık ", "Ayşe Nur Işık"),
        ("displayName", "AVUKAT M. Can O\u0308z", "M. Can Öz"),
        ("displayName", "Avni Avcı", "Avni Avcı"),
        ("registryNo", " 012.345", "12345"),
        ("areas", ["tax", "tax", "family"], ["tax", "family"]),
    ],
)
def test_input_is_normalized(lawyer_api, field, value, expected):
    assert lawyer_api.patch(PROFILE_PATH, {field: value}).json()[field] == expected


@pytest.mark.parametrize(
    ("changes", "expected_attr", "expected_code"),
    [
        ({"displayName": "Elif"}, "displayName", "invalid_display_name"),
        ({"displayName": "Elif Karaca ★ 7/24"}, "displayName", "invalid_display_name"),
        ({"registryNo": "12a"}, "registryNo", "invalid_registry_no"),
        ({"city": "Berlin"}, "city", "invalid_choice"),
        ({"areas": []}, "areas", "min_length"),
        ({"admittedYear": 2999}, "admittedYear", "max_value"),
        ({"fees": {"video": 0}}, "fees.video", "min_value"),
        ({"fees": {"video": 2**31}}, "fees.video", "max_value"),
    ],
)
def test_invalid_input_names_field_and_cause(lawyer_api, changes, expected_attr, expected_code):
    [error] = lawyer_api.patch(PROFILE_PATH, changes).json()["errors"]

    assert (error["attr"], error["code"]) == (expected_attr, expected_code)


def test_null_fee_withdraws_only_that_type(lawyer_api):
    response = lawyer_api.patch(PROFILE_PATH, {"fees": {"voice": None}})

    assert response.json()["fees"] == {"video": 150_000, "voice": None, "message": 80_000}


def test_choices_have_81_cities_and_83_bar_associations(lawyer_api):
    choices = lawyer_api.get("/profile-choices").json()

    assert (len(set(choices["cities"])), len(set(choices["barAssociations"]))) == (81, 83)


def test_cities_are_in_turkish_alphabetical_order(lawyer_api):
    cities = lawyer_api.get("/profile-choices").json()["cities"]

    expected_order = ["Adana", "Çorum", "Denizli", "Isparta", "İzmir", "Şırnak", "Zonguldak"]
    assert [city for city in cities if city in expected_order] == expected_order
