import pytest

from dev.database import DatabaseSetupError, prepare_database


def test_unreachable_postgresql_error_names_cause_and_setting_on_one_line(free_tcp_port):
    with pytest.raises(DatabaseSetupError, match=r"\A.*Connection refused.*DATABASE_URL.*\Z"):
        prepare_database(f"postgresql://127.0.0.1:{free_tcp_port}/underhook")
