import pytest

from tests.feed.requests import fetch_page


def test_video_equals_its_feed_item(client, youtube, run_refresh):
    youtube.add_video("a")
    run_refresh()

    assert client.get("/videos/a").json() == fetch_page(client)["items"][0]


def test_unknown_id_returns_404(client):
    assert client.get("/videos/unknown").status_code == 404


@pytest.mark.parametrize("video_id", ["a%00", "a%20b", "a" * 65])
def test_invalid_id_returns_422(client, video_id):
    assert client.get(f"/videos/{video_id}").status_code == 422
