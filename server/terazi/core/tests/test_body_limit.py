import httpx
import pytest

from config.asgi import application

CHUNK = b" " * 64 * 1024

pytestmark = pytest.mark.django_db(transaction=True)


class CountingBody:
    """An endless request body that counts the bytes that the server reads."""

    def __init__(self):
        self.read_size = 0

    async def __aiter__(self):
        while True:
            self.read_size += len(CHUNK)
            yield CHUNK


async def post_body(body, headers):
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as http_client:
        return await http_client.post("/auth/login", content=body, headers=headers)


async def test_declared_oversized_body_is_refused_unread(settings):
    body = CountingBody()

    response = await post_body(body, {"Content-Length": f"{settings.MAX_JSON_BODY_SIZE_BYTES + 1}"})

    assert response.json()["errors"][0]["code"] == "body_too_large"
    assert body.read_size == 0


@pytest.mark.parametrize(
    ("content_type", "setting_name"),
    [
        ("application/json", "MAX_JSON_BODY_SIZE_BYTES"),
        ("multipart/form-data; boundary=x", "MAX_UPLOAD_BODY_SIZE_BYTES"),
    ],
)
async def test_chunked_body_is_refused_at_the_limit(settings, content_type, setting_name):
    body = CountingBody()

    response = await post_body(body, {"Content-Type": content_type})

    assert response.status_code == 413
    assert body.read_size == getattr(settings, setting_name) + len(CHUNK)
