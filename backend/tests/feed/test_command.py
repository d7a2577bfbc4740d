import httpx2
import pytest

from underhook.feed.command import run_command


@pytest.mark.usefixtures("video_per_channel")
def test_command_refreshes_channels_that_are_not_due(database_url, youtube, run_refresh, capsys):
    run_refresh()

    run_command(database_url, youtube.create_source())

    assert capsys.readouterr().out == "Refreshed 3 of 3 channels\n"


def test_failed_channel_exits_with_status_1(database_url, youtube):
    youtube.channels["guard"].feed_override = httpx2.Response(500)

    with pytest.raises(SystemExit, match=r"^1$"):
        run_command(database_url, youtube.create_source())


def test_invalid_key_exits_with_status_1(database_url, youtube):
    with pytest.raises(SystemExit, match=r"^1$"):
        run_command(database_url, youtube.create_source("invalid-key"))


def test_unreachable_database_error_names_the_setting(unreachable_database_url, youtube):
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        run_command(unreachable_database_url, youtube.create_source())
