import pytest
from psycopg.conninfo import make_conninfo

from dev.database import DatabaseSetupError, get_database_url, prepare_database


def assert_one_line_error(database_url, expected_cause):
    with pytest.raises(DatabaseSetupError, match=rf"\A.*{expected_cause}.*DATABASE_URL.*\Z"):
        prepare_database(database_url)


def test_unreachable_postgresql_is_a_one_line_error(unreachable_database_url):
    assert_one_line_error(unreachable_database_url, "Connection refused")


def test_refused_login_is_a_one_line_error(database_url):
    assert_one_line_error(make_conninfo(database_url, user="unknown_role"), "unknown_role")


def test_refused_migration_is_a_one_line_error(database_url):
    url = make_conninfo(database_url, options="-c search_path=unknown_schema")

    assert_one_line_error(url, "InvalidSchemaName")


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("postgresql://ana:a%40b@localhost/db", "postgresql://ana:a%40b@localhost/db_test"),
        ("postgresql:///db?host=/run/postgresql", "postgresql:///db_test?host=/run/postgresql"),
        ("postgresql://localhost", "postgresql://localhost/underhook_test"),
    ],
)
def test_suffix_is_appended_to_the_database_name(monkeypatch, url, expected_url):
    monkeypatch.setenv("DATABASE_URL", url)

    assert get_database_url("_test") == expected_url
