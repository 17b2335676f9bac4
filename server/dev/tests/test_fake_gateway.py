from dev import fake_gateway
from dev.gateway_ledger import GatewayMode, open_ledger, set_gateway_mode
from terazi.payments.tests.gateway_contract import PaymentGatewayContract


class TestFakePaymentGateway(PaymentGatewayContract):
    def create_gateway(self):
        set_gateway_mode(GatewayMode.ACTION_REQUIRED)
        return fake_gateway.FakePaymentGateway()

    def complete_action(self, authorization, *, is_approved):
        entry = fake_gateway.complete_action(
            provider_ref=authorization.provider_ref, is_approved=is_approved
        )
        return f"token={fake_gateway.sign_callback_token(entry.payment_id)}".encode(), {}

    def get_balances(self, provider_ref):
        with open_ledger() as ledger:
            entry = ledger.find_entry(provider_ref)
        return (
            entry.amount_kurus if entry.status == "authorized" else 0,
            entry.amount_kurus if entry.status == "captured" else 0,
        )
