import socket
from concurrent.futures import ThreadPoolExecutor, wait

import pytest

from dev.server_process import HOST
from tests.builders import PHOTO_KEY
from tests.device import get_error
from tests.waiting import TIMEOUT_SEC

JSON_HEADERS = {"Content-Type": "application/json"}
JSON_PATHS = ["/auth/request", "/auth/verify", "/sync"]


@pytest.mark.parametrize("path", JSON_PATHS)
@pytest.mark.parametrize("chunked", [False, True])
def test_body_over_4_mb_is_refused(client, path, chunked):
    body = b" " * 4_000_001

    response = client.post(path, content=iter([body]) if chunked else body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


def test_chunked_upload_over_4_mb_is_refused(client):
    request = client.build_request("PUT", f"/media/{PHOTO_KEY}", files={"file": bytes(4_000_000)})
    headers = {"Content-Type": request.headers["Content-Type"]}

    response = client.put(request.url, content=iter([request.read()]), headers=headers)

    assert get_error(response) == (413, "too_large")


def test_declared_length_is_refused_before_the_body_is_sent(start_server):
    server, _ = start_server()

    with socket.create_connection((HOST, server.port), TIMEOUT_SEC) as connection:
        connection.sendall(b"POST /sync HTTP/1.1\r\nHost: test\r\nContent-Length: 4000001\r\n\r\n")

        assert connection.recv(1024).startswith(b"HTTP/1.1 413")


@pytest.mark.parametrize("path", JSON_PATHS)
@pytest.mark.parametrize("body", ["[" * 100_000, "9" * 100_000], ids=["deep", "long number"])
def test_json_past_the_limits_of_the_parser_is_refused(client, path, body):
    response = client.post(path, content=body, headers=JSON_HEADERS)

    assert get_error(response) == (400, "invalid_request")


def test_24_concurrent_bodies_of_empty_records_are_refused_within_400_mb(device, start_server):
    server, client = start_server()
    body = b'{"cursor":0,"records":[' + b"{}," * 1_333_000 + b"{}]}"
    options = {"content": body, "headers": device.headers | JSON_HEADERS, "timeout": 120}
    memory_samples_mb = []

    with ThreadPoolExecutor(24) as executor:
        requests = [executor.submit(client.post, "/sync", **options) for _ in range(24)]
        while wait(requests, timeout=0.05).not_done:
            memory_samples_mb.append(server.measure_memory_mb())

    assert {get_error(request.result()) for request in requests} == {(422, "invalid_request")}
    assert max(memory_samples_mb) < 400
