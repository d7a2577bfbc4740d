def request_feed(client, **parameters):
    return client.get("/feed", params={"section": "bjj", **parameters})


def fetch_page(client, **parameters):
    return request_feed(client, **parameters).raise_for_status().json()


def fetch_video_ids(client, **parameters):
    return [video["id"] for video in fetch_page(client, **parameters)["items"]]


def fetch_all_videos(client, **parameters):
    videos = []
    cursor = ""
    while cursor is not None:
        page = fetch_page(client, cursor=cursor, **parameters)
        videos += page["items"]
        cursor = page["nextCursor"]
    return videos
