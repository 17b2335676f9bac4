import pytest

pytest.register_assert_rewrite("terazi.payments.tests.gateway_contract")
