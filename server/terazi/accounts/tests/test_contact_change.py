from dev.outbox import read_outbox
from terazi.accounts.tests.factories import UserFactory, create_reauthentication_code
from terazi.accounts.tests.helpers import corrupt_code, get_error_code, read_code_fields

NEW_PHONE = "+905321234567"


def request_change(api_client, code_fields, email_or_phone=NEW_PHONE):
    return api_client.post("/me/contact", {**code_fields, "emailOrPhone": email_or_phone})


def change_contact(api_client):
    current_address_code = read_code_fields(api_client.post("/auth/reauthentication"))
    new_address_code = read_code_fields(request_change(api_client, current_address_code))
    return api_client.post("/me/contact/confirm", new_address_code)


def test_confirmed_change_replaces_the_address(user_client):
    user = change_contact(user_client).json()

    assert (user["email"], user["phone"]) == (None, NEW_PHONE)


def test_change_sends_a_code_to_both_addresses(user_client, user):
    change_contact(user_client)

    assert [message["recipient"] for message in read_outbox()] == [user.email, NEW_PHONE]


def test_change_requires_the_code_of_the_current_address(user_client, user):
    response = request_change(user_client, corrupt_code(create_reauthentication_code(user)))

    assert get_error_code(response) == "code_incorrect"


def test_code_of_another_user_is_refused(user_client):
    response = request_change(user_client, create_reauthentication_code(UserFactory()))

    assert get_error_code(response) == "code_expired"


def test_address_of_another_account_receives_no_code(user_client, user):
    response = request_change(user_client, create_reauthentication_code(user), UserFactory().email)

    assert response.status_code == 202
    assert read_outbox()[0]["subject"] == "You already have a Terazi account"


def test_change_invalidates_reset_codes_of_the_old_address(anonymous_client, user_client, user):
    reset_code = read_code_fields(
        anonymous_client.post("/auth/password-reset", {"emailOrPhone": user.email})
    )
    change_contact(user_client)

    response = anonymous_client.post(
        "/auth/password-reset/confirm", {**reset_code, "password": "violet-lantern-orchard"}
    )

    assert get_error_code(response) == "code_expired"
