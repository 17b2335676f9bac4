import logging
import re

import pytest

from config.tests.access_rules import OPERATION_RULES, PARTICIPANTS, SIGNED_IN
from config.tests.operations import OPERATIONS
from config.tests.scenario import ROLES_BY_ACTOR, Scenario, roll_back_changes
from terazi.accounts.tests.factories import PASSWORD
from terazi.messaging.tests.factories import MessageFactory


def get_expected_statuses(rule, actor):
    role = ROLES_BY_ACTOR[actor]
    if actor in rule.allowed_actors:
        return {200, 201, 202, 204}
    if not rule.allowed_actors:
        return {403}
    if role is None:
        return {401}
    # With the right role, 403 would confirm that another user's object exists.
    is_role_allowed = any(ROLES_BY_ACTOR[allowed] == role for allowed in rule.allowed_actors)
    return {404} if is_role_allowed else {403, 404}


def send_operation(api_client, operation_id, actor):
    rule = OPERATION_RULES[operation_id]
    with roll_back_changes():
        scenario = Scenario(actor, **rule.scenario_options)
        body = rule.build_body(scenario)
        return OPERATIONS[operation_id].send_request(api_client, scenario, body)


def read_every_json_response(api_client, scenario):
    responses = [
        operation.send_request(api_client, scenario)
        for operation in OPERATIONS.values()
        if operation.method == "get"
    ]
    return "".join(
        response.text for response in responses if response["Content-Type"] == "application/json"
    )


def test_every_operation_has_a_rule():
    assert OPERATION_RULES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", OPERATION_RULES)
def test_operation_admits_only_its_allowed_actors(create_api_client, operation_id):
    unexpected_responses = {}

    for actor in ROLES_BY_ACTOR:
        response = send_operation(create_api_client(), operation_id, actor)
        if response.status_code not in get_expected_statuses(OPERATION_RULES[operation_id], actor):
            unexpected_responses[actor] = (response.status_code, getattr(response, "data", None))

    assert unexpected_responses == {}


@pytest.mark.parametrize("actor", sorted(SIGNED_IN - PARTICIPANTS))
def test_no_response_mentions_the_consultation_to_an_outsider(create_api_client, actor):
    scenario = Scenario(actor)
    MessageFactory(consultation=scenario.consultation)

    response_text = read_every_json_response(create_api_client(), scenario)

    assert f'"{scenario.consultation.id}"' not in response_text
    assert str(scenario.client.id) not in response_text


@pytest.mark.parametrize(("actor", "peer_actor"), [("client", "lawyer"), ("lawyer", "client")])
def test_no_response_reveals_the_address_of_the_peer(create_api_client, actor, peer_actor):
    scenario = Scenario(actor)
    MessageFactory(consultation=scenario.consultation)

    response_text = read_every_json_response(create_api_client(), scenario)

    assert getattr(scenario, peer_actor).email not in response_text


def test_no_operation_logs_a_credential_address_or_legal_area(create_api_client, caplog):
    caplog.set_level(logging.INFO)
    sensitive_pattern = rf"{PASSWORD}|\b123456\b|[0-9a-f]{{64}}|@example\.com|tenancy"

    for operation_id, rule in OPERATION_RULES.items():
        send_operation(
            create_api_client(), operation_id, min(rule.allowed_actors, default="client")
        )

    assert "path=/auth/login" in caplog.text
    assert re.findall(sensitive_pattern, caplog.text) == []
