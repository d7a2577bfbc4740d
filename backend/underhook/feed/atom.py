"""Parses the public Atom feed of a YouTube channel."""

import logging
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring
from pydantic import ValidationError

from underhook.errors import format_validation_errors
from underhook.feed.source import SourceError, SourceVideo

logger = logging.getLogger(__name__)

NAMESPACES = {
    "atom": "http://www.w3.org/2005/Atom",
    "media": "http://search.yahoo.com/mrss/",
    "yt": "http://www.youtube.com/xml/schemas/2015",
}


def parse_atom_feed(content: bytes) -> list[SourceVideo]:
    """Return the videos in `content`, without Shorts, upcoming streams and invalid entries."""
    videos = []
    for entry in parse_root(content).iterfind("atom:entry", NAMESPACES):
        if is_short(entry) or is_upcoming_stream(entry):
            continue
        try:
            videos.append(parse_entry(entry))
        except ValidationError as error:
            logger.warning(
                "Skipped invalid Atom entry %r: %s",
                get_text(entry, "yt:videoId"),
                format_validation_errors(error.errors()),
            )
    return videos


def parse_channel_name(content: bytes) -> str:
    return get_text(parse_root(content), "atom:title")


def parse_root(content: bytes) -> Element:
    try:
        root: Element = fromstring(content)
    # defusedxml raises ValueError subclasses, and an unknown encoding raises LookupError.
    except (ParseError, ValueError, LookupError) as error:
        raise SourceError(f"The response is not valid XML: {error}") from error
    if root.tag != f"{{{NAMESPACES['atom']}}}feed":
        raise SourceError(f"The root element is {root.tag!r}, not an Atom feed")
    return root


def parse_entry(entry: Element) -> SourceVideo:
    return SourceVideo(
        id=get_text(entry, "yt:videoId"),
        title=get_text(entry, "atom:title"),
        description=get_text(entry, "media:group/media:description"),
        thumbnail_url=get_attribute(entry, "media:group/media:thumbnail", "url"),
        published_at=get_text(entry, "atom:published"),
    )


def is_short(entry: Element) -> bool:
    return "/shorts/" in get_attribute(entry, "atom:link[@rel='alternate']", "href")


def is_upcoming_stream(entry: Element) -> bool:
    return get_attribute(entry, "media:group/media:community/media:statistics", "views") == "0"


def get_text(parent: Element, path: str) -> str:
    return parent.findtext(path, "", NAMESPACES).strip()


def get_attribute(parent: Element, path: str, name: str) -> str:
    element = parent.find(path, NAMESPACES)
    return "" if element is None else element.get(name, "")
