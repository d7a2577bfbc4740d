from functools import cache

from fastapi import APIRouter, Response

from dev.feed.fixture import load_fixture_channels
from dev.thumbnails.render import ThumbnailSpec, render_thumbnail
from underhook.errors import NotFoundError

router = APIRouter(include_in_schema=False)


@cache
def build_thumbnail_specs() -> dict[str, ThumbnailSpec]:
    """Return specs by video id. Variants follow feed order, so adjacent cards differ."""
    pairs = [(channel, video) for channel in load_fixture_channels() for video in channel.videos]
    pairs.sort(key=lambda pair: (pair[0].section, pair[1].age_hours))
    return {
        video.id: ThumbnailSpec(video.headline, channel.name, video.pose, channel.wears_gi, index)
        for index, (channel, video) in enumerate(pairs)
    }


@router.get("/dev/thumbnails/{video_id}.jpg")
def get_thumbnail(video_id: str) -> Response:
    spec = build_thumbnail_specs().get(video_id)
    if spec is None:
        raise NotFoundError(f"No fixture video has id {video_id!r}")
    return Response(
        render_thumbnail(spec), media_type="image/jpeg", headers={"Cache-Control": "max-age=3600"}
    )
