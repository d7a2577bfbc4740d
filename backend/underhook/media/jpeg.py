from http import HTTPStatus
from io import BytesIO

from PIL.JpegImagePlugin import JpegImageFile

from underhook.errors import DomainError
from underhook.schemas import ErrorCode

MAX_IMAGE_BYTES = 2_000_000
END_OF_IMAGE_MARKER = b"\xff\xd9"


class ImageTooLargeError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.TOO_LARGE


class InvalidImageError(DomainError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = ErrorCode.INVALID_IMAGE


def check_jpeg(content: bytes) -> None:
    """Raise a DomainError unless `content` is a complete JPEG of at most MAX_IMAGE_BYTES.

    The pixels are not decoded, because a small file can declare gigabytes of them.
    """
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"The file exceeds {MAX_IMAGE_BYTES} bytes")
    stream = BytesIO(content)
    try:
        JpegImageFile(stream)
    except (SyntaxError, OSError, ValueError) as error:
        raise InvalidImageError("The file is not a JPEG") from error
    # The stream is now past the headers, where an embedded thumbnail has its own marker.
    if END_OF_IMAGE_MARKER not in stream.read():
        raise InvalidImageError("The JPEG is truncated")
