from starlette.datastructures import URL, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PLACEHOLDER_ORIGIN = "http://dev-server.invalid"
VIDEO_PATH_PREFIXES = ("/feed", "/videos/")


class RequestOriginMiddleware:
    """Replaces PLACEHOLDER_ORIGIN in video responses with the origin of the request.

    A browser reaches the dev server on localhost and a device by its network address, so no
    stored thumbnail URL works for both.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not scope["path"].startswith(VIDEO_PATH_PREFIXES):
            await self.app(scope, receive, send)
            return

        messages: list[Message] = []

        async def buffer_message(message: Message) -> None:
            messages.append(message)

        await self.app(scope, receive, buffer_message)
        start_message, *body_messages = messages
        url = URL(scope=scope)
        body = b"".join(message["body"] for message in body_messages).replace(
            PLACEHOLDER_ORIGIN.encode(), f"{url.scheme}://{url.netloc}".encode()
        )
        MutableHeaders(scope=start_message)["Content-Length"] = str(len(body))
        await send(start_message)
        await send({"type": "http.response.body", "body": body})
