import pytest

from terazi.accounts.models import User
from terazi.encryption.errors import KeyReplacedError
from terazi.encryption.selectors import (
    EncryptionSummary,
    get_current_key,
    get_encryption_summary,
    require_current_keys,
)
from terazi.encryption.tests.factories import EncryptionKeyFactory, KeyBackupFactory


def require_keys(sender_key, recipient_key):
    return require_current_keys(
        sender_id=sender_key.user_id,
        sender_key_id=sender_key.id,
        recipient_id=recipient_key.user_id,
        recipient_key_id=recipient_key.id,
    )


def test_current_key_is_joined_to_its_user_in_one_query(user, key, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert get_current_key(User.objects.select_related("current_key").get(id=user.id)) == key


def test_current_key_is_none_before_setup(user):
    assert get_current_key(user) is None


def test_require_current_keys_returns_both_keys(key):
    recipient_key = EncryptionKeyFactory()

    assert require_keys(key, recipient_key) == (key, recipient_key)


def test_require_current_keys_refuses_a_replaced_recipient_key(key):
    with pytest.raises(KeyReplacedError):
        require_keys(key, EncryptionKeyFactory(current_owner=None))


def test_require_current_keys_refuses_a_replaced_sender_key(key):
    with pytest.raises(KeyReplacedError):
        require_keys(EncryptionKeyFactory(current_owner=None), key)


def test_summary_is_empty_before_setup(user):
    assert get_encryption_summary(user=user) == EncryptionSummary(None, [])


def test_summary_lists_only_the_backups_of_the_current_key(user, key):
    KeyBackupFactory(key=key, method="passkey")
    KeyBackupFactory(key__user=user, key__current_owner=None, method="code")

    assert get_encryption_summary(user=user) == EncryptionSummary(key.public_key, ["passkey"])
