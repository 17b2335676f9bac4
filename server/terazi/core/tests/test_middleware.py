from datetime import UTC, datetime


def test_response_reports_server_time_in_epoch_milliseconds(create_api_client, time_machine):
    now = datetime(2027, 2, 1, 11, tzinfo=UTC)
    time_machine.move_to(now, tick=False)

    response = create_api_client().get("/unknown")

    assert int(response["X-Server-Time"]) == now.timestamp() * 1000
