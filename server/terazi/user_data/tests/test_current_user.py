from terazi.accounts.tests.factories import UserFactory
from terazi.encryption.tests.factories import KeyBackupFactory


def test_new_user_has_no_key_or_backup(create_api_client):
    user = create_api_client(UserFactory()).get("/me").json()

    assert (user["publicKey"], user["backupMethods"]) == (None, [])


def test_user_has_the_current_key_and_its_backup_methods(create_api_client):
    key = KeyBackupFactory().key

    user = create_api_client(key.user).get("/me").json()

    assert (user["publicKey"], user["backupMethods"]) == (key.public_key, ["code"])


def test_get_takes_two_queries(create_api_client, django_assert_num_queries):
    api_client = create_api_client(KeyBackupFactory().key.user)

    with django_assert_num_queries(2):
        api_client.get("/me")


def test_name_with_markup_and_a_line_break_is_stored_as_one_line_of_text(create_api_client):
    api_client = create_api_client(UserFactory())

    api_client.patch("/me", {"fullName": " <b>Deniz</b>\r\n Kaya "})

    assert api_client.get("/me/export").json()["account"]["fullName"] == "<b>Deniz</b> Kaya"


def test_patch_changes_only_the_editable_fields(create_api_client):
    user = UserFactory()
    changes = {"language": "tr", "role": "verifier", "email": "other@example.com"}

    updated_user = create_api_client(user).patch("/me", changes).json()

    assert [updated_user[name] for name in changes] == ["tr", "client", user.email]
