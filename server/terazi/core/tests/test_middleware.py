import logging
from datetime import UTC, datetime


def test_response_reports_server_time_in_epoch_milliseconds(create_api_client, time_machine):
    now = datetime(2027, 2, 1, 11, tzinfo=UTC)
    time_machine.move_to(now, tick=False)

    response = create_api_client().get("/unknown")

    assert int(response["X-Server-Time"]) == now.timestamp() * 1000


def test_response_is_not_cacheable_by_default(create_api_client):
    assert create_api_client().get("/me")["Cache-Control"] == "no-store"


def test_unknown_path_answers_with_the_standard_error_shape(create_api_client):
    response = create_api_client().get("/unknown")

    assert response.json()["errors"][0]["code"] == "not_found"


def test_access_log_carries_the_request_id(create_api_client, caplog):
    caplog.set_level(logging.INFO)

    response = create_api_client().get("/unknown")

    [record] = [record for record in caplog.records if record.name == "terazi.access"]
    assert record.request_id == response["X-Request-Id"]


def test_access_log_omits_the_query_string(create_api_client, caplog):
    caplog.set_level(logging.INFO)

    create_api_client().get("/lawyers?area=criminal")

    assert "path=/lawyers" in caplog.text
    assert "criminal" not in caplog.text
