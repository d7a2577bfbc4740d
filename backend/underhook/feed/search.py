"""Search normalisation. It runs in Python, so results do not depend on the database locale."""

import re
import unicodedata

# Letters and quotation marks that Unicode does not decompose. Phone keyboards type curly quotes.
ASCII_EQUIVALENTS = str.maketrans(
    {
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "\u0131": "i",
        "æ": "ae",
        "\u2018": "'",
        "\u2019": "'",
        "\u201c": '"',
        "\u201d": '"',
    }
)
LIKE_METACHARACTER = re.compile(r"[\\%_]")


def normalize_text(text: str) -> str:
    """Return `text` case-folded and without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unaccented.translate(ASCII_EQUIVALENTS)


def build_like_patterns(query: str) -> list[str]:
    """Return one LIKE pattern per distinct word of `query`, matching it as a literal substring."""
    escaped_query = LIKE_METACHARACTER.sub(r"\\\g<0>", normalize_text(query))
    return [f"%{word}%" for word in dict.fromkeys(escaped_query.split())]
