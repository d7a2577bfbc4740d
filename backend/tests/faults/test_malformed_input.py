"""The test client raises the exception of any request that would get a 500."""

import json

import pytest
from hypothesis import given, reject
from hypothesis import strategies as st

from tests.builders import PHOTO_KEY, SAMPLE_DATA, build_image, build_record
from tests.device import EMAIL
from tests.faults.strategies import (
    header_values,
    json_values,
    mutate_bytes,
    mutate_json,
    texts,
    url_components,
)
from underhook.auth.mailer import build_message
from underhook.auth.schemas import normalize_email
from underhook.schemas import ErrorResponse

PHOTO = build_image()
VALID_BODIES = {
    "/auth/request": {"email": EMAIL},
    "/auth/verify": {"email": EMAIL, "code": "123456"},
    "/sync": {"cursor": 0, "records": [build_record()]},
}
MULTIPART_HEAD = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
MULTIPART_TAIL = b"\r\n--b--\r\n"
MULTIPART_TYPE = b"multipart/form-data; charset=utf-8; boundary=b"


def assert_success_or_client_error(response):
    assert response.status_code < 500
    if response.is_error:
        assert ErrorResponse.model_validate(response.json()).detail


@st.composite
def generate_mutated_record(draw):
    record = build_record(str(draw(st.uuids())), entity=draw(st.sampled_from(list(SAMPLE_DATA))))
    if draw(st.booleans()):
        return draw(mutate_json(record))
    return record | {"data": draw(mutate_json(record["data"]))}


@pytest.mark.parametrize("path", VALID_BODIES)
@given(data=st.data())
def test_malformed_json_body_causes_no_server_error(client, device, path, data):
    valid_body = VALID_BODIES[path]
    content = data.draw(
        (mutate_json(valid_body) | json_values).map(json.dumps)
        | mutate_bytes(json.dumps(valid_body).encode())
    )
    headers = device.headers | {"Content-Type": "application/json"}

    assert_success_or_client_error(client.post(path, content=content, headers=headers))


@given(records=st.lists(generate_mutated_record() | json_values, max_size=5))
def test_malformed_records_never_fail_the_request(device, records):
    assert len(device.sync_records(*records)["rejectedRecords"]) <= len(records)


@given(email=st.emails())
def test_accepted_email_is_unchanged_in_the_mail_header(email):
    try:
        address = normalize_email(email)
    except ValueError:
        reject()

    assert build_message("codes@example.org", address, "123456")["To"] == address


@given(content=mutate_bytes(PHOTO))
def test_malformed_jpeg_causes_no_server_error(device, content):
    assert device.upload_photo(PHOTO_KEY, content).status_code in {204, 415}


@given(
    head=st.just(MULTIPART_HEAD) | mutate_bytes(MULTIPART_HEAD),
    tail=st.just(MULTIPART_TAIL) | mutate_bytes(MULTIPART_TAIL),
    content_type=st.just(MULTIPART_TYPE) | mutate_bytes(MULTIPART_TYPE),
)
def test_malformed_multipart_body_causes_no_server_error(client, device, head, tail, content_type):
    headers = device.headers | {"Content-Type": content_type}

    response = client.put(f"/media/{PHOTO_KEY}", content=head + PHOTO + tail, headers=headers)

    assert_success_or_client_error(response)


@given(
    route=st.sampled_from(
        [
            ("POST", "/sync"),
            ("POST", "/auth/logout"),
            ("DELETE", "/account"),
            ("GET", f"/media/{PHOTO_KEY}"),
        ]
    ),
    data=st.data(),
)
def test_malformed_authorization_header_is_refused(client, device, route, data):
    device.sign_out()
    header = data.draw(mutate_bytes(device.headers["Authorization"].encode()) | header_values)

    assert client.request(*route, headers={"Authorization": header}).status_code == 401


@given(prefix=st.sampled_from(["/", "/videos/", "/media/"]), segment=url_components)
def test_malformed_path_causes_no_server_error(client, device, prefix, segment):
    assert_success_or_client_error(client.get(prefix + segment, headers=device.headers))


@given(
    path=st.sampled_from(["/feed", "/channels", "/health"]),
    name=st.sampled_from(["section", "cursor", "limit", "q", "channelId"]),
    value=url_components,
)
def test_malformed_query_causes_no_server_error(client, path, name, value):
    assert_success_or_client_error(client.get(f"{path}?section=bjj&{name}={value}"))


@given(message=json_values | st.fixed_dictionaries({"token": texts}))
def test_malformed_websocket_message_is_refused(client, message):
    with client.websocket_connect("/ws") as websocket:
        websocket.send_text(json.dumps(message))

        assert websocket.receive()["code"] in {4400, 4401}
