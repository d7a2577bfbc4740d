from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.device import EMAIL, OTHER_EMAIL, get_error, request_code, verify_code


def verify_concurrently(client, codes):
    with ThreadPoolExecutor(len(codes)) as executor:
        return list(executor.map(lambda code: verify_code(client, code).status_code, codes))


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.last_code


def test_request_mails_a_code_with_leading_zeros(client, mailer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    assert request_code(client).status_code == 202
    assert (mailer.recipients, mailer.last_code) == ([EMAIL], "000042")


@pytest.mark.parametrize(
    ("first_email", "second_email"),
    [(EMAIL, "  Ana@EXAMPLE.com\n"), ("ana@bücher.de", "ana@xn--bcher-kva.de")],
)
def test_spellings_of_an_email_share_one_account(client, mailer, first_email, second_email):
    def fetch_user_id(email):
        request_code(client, email)
        return verify_code(client, mailer.last_code, email).json()["userId"]

    assert fetch_user_id(first_email) == fetch_user_id(second_email)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@example.com\r\nBcc: bo@example.com",
        "ana@example.com, bo@example.com",
        "Ana <ana@example.com>",
        "=?utf-8?q?bo?=@example.com",
        f"{'a' * 250}@example.com",
    ],
)
def test_request_rejects_invalid_email(client, mailer, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert mailer.recipients == []


def test_request_accepts_the_test_domain(client):
    assert request_code(client, "ana@gym.test").status_code == 202


def test_responses_do_not_reveal_whether_an_account_exists(client, mailer, sign_in):
    def describe_responses(email):
        responses = [request_code(client, email), verify_code(client, mailer.incorrect_code, email)]
        return [(response.status_code, response.headers, response.text) for response in responses]

    sign_in(EMAIL)

    assert describe_responses(EMAIL) == describe_responses(OTHER_EMAIL)


def test_verify_rejects_incorrect_code(client, mailer, code):
    assert get_error(verify_code(client, mailer.incorrect_code)) == (401, "invalid_code")


def test_verify_rejects_the_code_of_another_email(client, code):
    assert get_error(verify_code(client, code, OTHER_EMAIL)) == (401, "invalid_code")


def test_code_works_once_under_concurrent_requests(client, code):
    assert sorted(verify_concurrently(client, [code] * 5)) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("age_min", "expected_status"), [(9, 200), (10, 401)])
def test_code_lasts_ten_minutes(client, code, advance_clock, age_min, expected_status):
    advance_clock(timedelta(minutes=age_min))

    assert verify_code(client, code).status_code == expected_status


def test_newer_code_replaces_the_older_one(client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    request_code(client)
    request_code(client)

    assert [verify_code(client, code).status_code for code in ["111111", "222222"]] == [401, 200]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, mailer, code, failure_count, expected_status):
    verify_concurrently(client, [mailer.incorrect_code] * failure_count)

    assert verify_code(client, code).status_code == expected_status


def test_fifth_failed_attempt_reports_exhausted_attempts(client, mailer, code):
    errors = [get_error(verify_code(client, mailer.incorrect_code)) for _ in range(5)]

    assert errors == [(401, "invalid_code")] * 4 + [(401, "code_attempts_exhausted")]


def test_correct_code_reports_exhausted_attempts_after_five_failures(client, mailer, code):
    verify_concurrently(client, [mailer.incorrect_code] * 5)

    assert get_error(verify_code(client, code)) == (401, "code_attempts_exhausted")


def test_only_five_of_many_concurrent_attempts_are_evaluated(client, mailer, code, monkeypatch):
    comparisons = []
    monkeypatch.setattr("hmac.compare_digest", lambda *hashes: comparisons.append(hashes))

    verify_concurrently(client, [mailer.incorrect_code] * 30)

    assert len(comparisons) == 5


def test_new_code_has_its_own_attempts(client, mailer, code):
    verify_concurrently(client, [mailer.incorrect_code] * 5)

    request_code(client)

    assert verify_code(client, mailer.last_code).status_code == 200


def test_stored_hash_depends_on_the_secret(app, client, settings, code):
    app.state.settings = settings.model_copy(update={"jwt_secret": SecretStr("another secret")})

    assert verify_code(client, code).status_code == 401
