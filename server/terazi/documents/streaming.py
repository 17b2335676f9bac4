from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.http import StreamingHttpResponse

CHUNK_SIZE_BYTES = 256 * 1024


def create_streaming_response(file: File) -> StreamingHttpResponse:
    """Stream `file` and close it. Under ASGI, FileResponse reads the whole file into memory."""
    return StreamingHttpResponse(
        _read_chunks(file),
        content_type="application/octet-stream",
        headers={"Content-Length": file.size},
    )


async def _read_chunks(file: File) -> AsyncIterator[bytes]:
    with file:
        while chunk := await sync_to_async(file.read)(CHUNK_SIZE_BYTES):
            yield chunk
