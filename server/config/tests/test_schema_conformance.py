"""Sends generated valid and invalid requests for every operation to the in-process application."""

import os
from datetime import timedelta

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from config.tests.access_rules import OPERATION_RULES, SIGNED_IN
from config.tests.operations import OPENAPI_PATH
from config.tests.scenario import Scenario, roll_back_changes

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 10))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
CONFIGURATION = {
    "seed": 1,
    "generation": {"mode": "all", "deterministic": True, "with-security-parameters": False},
    "phases": {"coverage": {"enabled": False}},
}

application = get_wsgi_application()
schema = schemathesis.openapi.from_path(
    OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIGURATION)
)
schema.app = application


@pytest.fixture(autouse=True)
def _keep_test_transaction_open():
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture(autouse=True)
def _raise_rate_limits(settings):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, (10**6, timedelta(minutes=1)))


def insert_existing_ids(case, scenario, valid_body):
    """Random ids would stop nearly every request at a 404."""
    for name in case.path_parameters or {}:
        if name.endswith("Id"):
            case.path_parameters[name] = scenario.get_path_parameter(case.path, name)
    if isinstance(case.body, dict):
        case.body |= {name: value for name, value in valid_body.items() if name.endswith("Id")}


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case):
    rule = OPERATION_RULES[case.operation.definition.raw["operationId"]]
    actor = min(rule.allowed_actors & SIGNED_IN, default="anonymous")
    with roll_back_changes():
        scenario = Scenario(actor, **rule.scenario_options)
        insert_existing_ids(case, scenario, rule.build_body(scenario) or {})
        # Schemathesis does not decompress the responses of an in-process application.
        headers = {
            "Authorization": f"Bearer {scenario.create_token()}",
            "Accept-Encoding": "identity",
        }

        case.call_and_validate(headers=headers, checks=CHECKS)
