from datetime import timedelta

import jwt
import pytest

from tests.builders import PHOTO_KEY
from tests.device import Device, get_error, request_code, verify_code


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/sync"),
        ("PUT", f"/media/{PHOTO_KEY}"),
        ("GET", f"/media/{PHOTO_KEY}"),
        ("POST", "/auth/logout"),
        ("DELETE", "/account"),
    ],
)
def test_route_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
def test_token_lasts_a_year(device, advance_clock, age_days, expected_status):
    advance_clock(timedelta(days=age_days))

    assert device.request_sync().status_code == expected_status


@pytest.mark.parametrize(("key", "algorithm"), [("another secret" * 3, "HS256"), (None, "none")])
def test_token_needs_the_signature_of_the_server(client, device, key, algorithm):
    claims = jwt.decode(device.token, options={"verify_signature": False})

    response = Device(client, jwt.encode(claims, key, algorithm)).request_sync()

    assert get_error(response) == (401, "invalid_token")


def test_sign_out_invalidates_the_token(device):
    assert device.sign_out().status_code == 204
    assert get_error(device.request_sync()) == (401, "invalid_token")


def test_sign_out_keeps_other_devices_signed_in(device, sign_in):
    sign_in().sign_out()

    assert device.request_sync().status_code == 200


@pytest.mark.parametrize("table_name", ["sign_in_code", "code_request", "session"])
def test_cleanup_deletes_expired_rows(
    client, device, database, advance_clock, run_cleanup, table_name
):
    request_code(client)
    advance_clock(timedelta(days=366))

    run_cleanup()

    assert database.execute(f"SELECT * FROM {table_name}").fetchall() == []


def test_cleanup_keeps_valid_codes_and_sessions(client, mailer, device, run_cleanup):
    request_code(client)

    run_cleanup()

    assert device.request_sync().status_code == 200
    assert verify_code(client, mailer.last_code).status_code == 200
