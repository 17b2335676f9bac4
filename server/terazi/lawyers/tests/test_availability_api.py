import pytest

AVAILABILITY_PATH = "/me/availability"
MORNING_BLOCK = {"weekday": 0, "start": "09:00", "end": "10:00"}
NIGHT_BLOCK = {"weekday": 0, "start": "23:30", "end": "00:30"}


def test_blocks_replace_previous_blocks(lawyer_api):
    lawyer_api.patch(AVAILABILITY_PATH, {"blocks": [MORNING_BLOCK]})

    lawyer_api.patch(AVAILABILITY_PATH, {"blocks": [NIGHT_BLOCK]})

    assert lawyer_api.get(AVAILABILITY_PATH).json()["blocks"] == [NIGHT_BLOCK]


def test_weekly_slot_times_follow_blocks(lawyer_api):
    response = lawyer_api.patch(AVAILABILITY_PATH, {"blocks": [NIGHT_BLOCK, MORNING_BLOCK]})

    assert response.json()["weeklySlotTimes"][:3] == [["09:00", "09:30", "23:30"], ["00:00"], []]


def test_omitted_list_is_kept(lawyer_api):
    lawyer_api.patch(AVAILABILITY_PATH, {"blocks": [MORNING_BLOCK]})

    response = lawyer_api.patch(AVAILABILITY_PATH, {"exceptionDates": ["2099-01-01"]})

    assert response.json()["blocks"] == [MORNING_BLOCK]


@pytest.mark.parametrize(
    ("field", "past_value", "future_value"),
    [
        ("exceptionDates", "2020-01-01", "2099-01-01"),
        ("closedSlots", "2020-01-01T06:00:00Z", "2099-01-01T06:00:00Z"),
    ],
)
def test_past_and_duplicate_entries_are_dropped(lawyer_api, field, past_value, future_value):
    changes = {field: [future_value, past_value, future_value]}

    assert lawyer_api.patch(AVAILABILITY_PATH, changes).json()[field] == [future_value]


@pytest.mark.parametrize(
    ("invalid_block", "expected_code"),
    [
        ({**NIGHT_BLOCK, "start": "09:15"}, "not_on_half_hour"),
        ({**NIGHT_BLOCK, "weekday": 7}, "max_value"),
        ({"weekday": 0, "start": "09:00"}, "required"),
    ],
)
def test_invalid_block_keeps_stored_blocks(lawyer_api, invalid_block, expected_code):
    lawyer_api.patch(AVAILABILITY_PATH, {"blocks": [MORNING_BLOCK]})

    response = lawyer_api.patch(AVAILABILITY_PATH, {"blocks": [invalid_block]})

    assert response.json()["errors"][0]["code"] == expected_code
    assert lawyer_api.get(AVAILABILITY_PATH).json()["blocks"] == [MORNING_BLOCK]
