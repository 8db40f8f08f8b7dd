import gzip

import pytest
from fastapi import Request

from reva.core.response_cache import ResponseCache

BODY = b'{"items":[]}'


async def render_body():
    return BODY


async def request_response(accept_encoding):
    request = Request({"type": "http", "headers": [(b"accept-encoding", accept_encoding)]})
    return await ResponseCache(max_bytes=1024).build_response(request, "1", render_body)


async def test_client_that_accepts_gzip_receives_compressed_body():
    response = await request_response(b"br, gzip")

    assert response.headers["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.body) == BODY


@pytest.mark.parametrize("accept_encoding", [b"", b"identity", b"gzip;q=0"])
async def test_client_without_gzip_receives_plain_body(accept_encoding):
    response = await request_response(accept_encoding)

    assert "Content-Encoding" not in response.headers
    assert response.body == BODY
