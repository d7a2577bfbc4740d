import pytest

from tests.builders import build_record
from underhook.sync.command import main


def test_invalidate_cursors_makes_the_next_sync_a_conflict(device, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    device.sync_records(build_record())

    main()

    assert device.request_sync().status_code == 409


def test_unreachable_postgresql_exits_with_the_name_of_the_setting(
    unreachable_database_url, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    with pytest.raises(SystemExit, match="DATABASE_URL"):
        main()
