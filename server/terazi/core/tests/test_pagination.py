from base64 import b64encode

import pytest

from terazi.accounts.tests.factories import UserFactory


@pytest.mark.parametrize("position", ["text", "%00", "2027-13-01", "2027-01-01T00:00:00-99:00"])
def test_cursor_with_an_invalid_position_returns_404(create_api_client, position):
    cursor = b64encode(f"p={position}".encode()).decode()

    response = create_api_client(UserFactory()).get("/notifications", {"cursor": cursor})

    assert response.status_code == 404
