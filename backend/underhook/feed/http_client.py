from collections.abc import Mapping

import httpx2

from underhook.feed.source import SourceError

REQUEST_TIMEOUT_SEC = 15
USER_AGENT = "Underhook/1.1 (feed reader)"


async def fetch_response(
    url: str,
    parameters: Mapping[str, str],
    *,
    transport: httpx2.AsyncBaseTransport | None,
    headers: Mapping[str, str] | None = None,
) -> httpx2.Response:
    """Send a GET request, or raise SourceError. A `transport` of None selects the network."""
    try:
        async with httpx2.AsyncClient(
            transport=transport, timeout=REQUEST_TIMEOUT_SEC, headers={"User-Agent": USER_AGENT}
        ) as client:
            return await client.get(url, params=parameters, headers=headers)
    except httpx2.HTTPError as error:
        # The original message can quote a request header, such as the API key.
        raise SourceError(f"GET {url} raised {type(error).__name__}") from None
