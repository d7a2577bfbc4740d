from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.device import EMAIL, OTHER_EMAIL, get_error, request_code, verify_code
from underhook.auth.rate_limit import RateLimits


def request_codes(client, emails):
    """Request a code for each of `emails` concurrently and return the number accepted."""
    with ThreadPoolExecutor(8) as executor:
        return sum(executor.map(lambda email: request_code(client, email).is_success, emails))


def get_retry_delay_sec(response):
    return int(response.headers["Retry-After"])


def test_email_gets_five_codes_an_hour(client, mailer):
    assert request_codes(client, [EMAIL, EMAIL.upper()] * 8) == 5
    assert len(mailer.recipients) == 5


def test_limited_request_reports_the_retry_delay(client, advance_clock):
    request_codes(client, [EMAIL] * 5)
    advance_clock(timedelta(minutes=20))

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert get_retry_delay_sec(response) == pytest.approx(40 * 60, abs=30)


def test_request_succeeds_after_the_retry_delay(client, advance_clock):
    request_codes(client, [EMAIL] * 5)

    advance_clock(timedelta(seconds=get_retry_delay_sec(request_code(client))))

    assert request_code(client).status_code == 202


def test_email_gets_ten_codes_a_day(client, advance_clock):
    for _ in range(2):
        request_codes(client, [EMAIL] * 5)
        advance_clock(timedelta(hours=2))

    assert get_retry_delay_sec(request_code(client)) == pytest.approx(20 * 3600, abs=30)


def test_limit_of_one_email_does_not_affect_another(client):
    request_codes(client, [EMAIL] * 6)

    assert request_code(client, OTHER_EMAIL).status_code == 202


def test_limited_request_keeps_the_current_code(client, mailer):
    for _ in range(6):
        request_code(client)

    assert verify_code(client, mailer.last_code).status_code == 200


def test_client_ip_gets_sixty_codes_an_hour(client):
    assert request_codes(client, [f"user{index}@example.com" for index in range(66)]) == 60


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 202),
    ],
)
def test_ip_limit_applies_per_ipv4_address_or_ipv6_prefix(
    app, first_host, second_host, expected_status
):
    app.state.rate_limits = RateLimits(max_per_network_per_hour=1)
    with TestClient(app, client=(first_host, 1)) as client:
        request_code(client)

    with TestClient(app, client=(second_host, 1)) as client:
        assert request_code(client).status_code == expected_status


def test_failed_mail_does_not_count_against_the_email(client, mailer):
    mailer.failing = True
    request_codes(client, [EMAIL] * 5)
    mailer.failing = False

    assert request_code(client).status_code == 202


def test_code_of_a_failed_mail_is_invalid(client, mailer):
    mailer.failing = True
    request_code(client)

    assert verify_code(client, mailer.last_code).status_code == 401


def test_cleanup_keeps_the_requests_that_a_limit_still_counts(client, advance_clock, run_cleanup):
    for _ in range(2):
        request_codes(client, [EMAIL] * 5)
        advance_clock(timedelta(hours=11))

    run_cleanup()

    assert request_code(client).status_code == 429
