from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query, Response
from pydantic import StringConstraints

from underhook.database import EngineDependency, open_transaction
from underhook.errors import build_error_responses
from underhook.feed import service
from underhook.feed.cursor import CURSOR_PATTERN
from underhook.feed.schemas import ID_PATTERN, Channel, FeedPage, Section, Video

CACHE_CONTROL = "public, max-age=60"
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_QUERY_COUNT = 5
MAX_QUERY_LENGTH = 1000
MAX_CHANNEL_ID_COUNT = 200

CursorParameter = Annotated[
    str, Query(pattern=f"^({CURSOR_PATTERN})?$", description="`nextCursor` of the previous page.")
]
QueriesParameter = Annotated[
    tuple[
        Annotated[str, StringConstraints(max_length=MAX_QUERY_LENGTH, pattern=r"^[^\x00]*$")], ...
    ],
    Query(
        alias="q",
        max_length=MAX_QUERY_COUNT,
        description="A video matches any `q` whose words all occur in its title or channel name."
        " `|` separates the alternatives of one word: `darce|brabo escape|counter`."
        " An alternative in double quotes matches only whole words."
        " A word that starts with `-` lists phrases to ignore in the title and channel name.",
    ),
]
ChannelIdsParameter = Annotated[
    tuple[Annotated[str, StringConstraints(pattern=f"^({ID_PATTERN})?$")], ...],
    Query(alias="channelId", max_length=MAX_CHANNEL_ID_COUNT),
]

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def get_feed(
    engine: EngineDependency,
    response: Response,
    section: Section,
    cursor: CursorParameter = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    queries: QueriesParameter = (),
    channel_ids: ChannelIdsParameter = (),
) -> FeedPage:
    """List the videos of active channels, newest first. Empty filter values are ignored."""
    response.headers["Cache-Control"] = CACHE_CONTROL
    async with open_transaction(engine) as connection:
        return await service.load_feed_page(
            connection,
            section=section,
            cursor=cursor,
            limit=limit,
            queries=[query for query in queries if query.strip()],
            channel_ids=[channel_id for channel_id in channel_ids if channel_id],
        )


@router.get("/channels")
async def list_channels(
    engine: EngineDependency, response: Response, section: Section | None = None
) -> list[Channel]:
    """List the active channels by name."""
    response.headers["Cache-Control"] = CACHE_CONTROL
    async with open_transaction(engine) as connection:
        return await service.load_channels(connection, section)


@router.get("/videos/{id}", responses=build_error_responses(HTTPStatus.NOT_FOUND))
async def get_video(
    engine: EngineDependency,
    response: Response,
    video_id: Annotated[str, Path(alias="id", pattern=f"^{ID_PATTERN}$")],
) -> Video:
    """Return one video, even if it has left the feed."""
    response.headers["Cache-Control"] = CACHE_CONTROL
    async with open_transaction(engine) as connection:
        return await service.load_video(connection, video_id)
