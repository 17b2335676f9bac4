import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured


@pytest.mark.parametrize("name", ["PAYMENT_GATEWAY", "PUSH_SENDER", "SMS_SENDER"])
def test_start_up_refuses_a_class_that_cannot_be_imported(settings, name):
    setattr(settings, name, "unknown.Service")

    with pytest.raises(ImproperlyConfigured, match=f"{name}=unknown.Service is not importable"):
        apps.get_app_config("core").ready()
