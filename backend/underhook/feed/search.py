"""Matches videos to a search. The app applies the same rules to its offline copy of the feed.

Text is normalised in Python, so results do not depend on the database locale.
"""

import re
import unicodedata

from sqlalchemy import ColumnElement, and_, false, func, or_

from underhook.feed.models import VideoRow

APOSTROPHE = re.compile("['`\u00b4\u02bc\u2018\u2019]")
WORD = re.compile(r"[^\W_]+")
# Letters that Unicode does not decompose.
LETTER_EQUIVALENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "æ": "ae", "ß": "ss", "\u03c2": "\u03c3"}
)
MAX_SHORT_TERM_LENGTH = 3


def normalize_text(text: str) -> str:
    """Return the words of `text`, in lowercase and without accents or apostrophes."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE.sub("", text)).lower()
    unaccented = "".join(char for char in decomposed if unicodedata.category(char)[0] != "M")
    return " ".join(WORD.findall(unaccented.translate(LETTER_EQUIVALENTS)))


def parse_query(query: str) -> list[list[str]]:
    """Return the alternative terms of each word of `query`. A term has only letters and digits."""
    groups = [
        [term for text in word.split("|") if (term := normalize_text(text).replace(" ", ""))]
        for word in query.split()
    ]
    return [terms for terms in groups if terms]


def build_term_pattern(term: str) -> str:
    spaced_term = " ?".join(term)
    if len(term) <= MAX_SHORT_TERM_LENGTH and term.isascii():
        return f" {spaced_term} "
    # A match that spans words must start at one, or "kesa" would match "mistakes and".
    return f"{term}| {spaced_term}"


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match the videos whose title or channel name has a term of every word of `query`."""
    groups = parse_query(query)
    if not groups:
        return false()
    # The trigram index serves these conditions, which select a superset of the pattern's matches.
    index_conditions = [
        or_(*(VideoRow.search_compact_text.like(f"%{term}%") for term in terms)) for terms in groups
    ]
    lookaheads = [f"(?=.*(?:{'|'.join(map(build_term_pattern, terms))}))" for terms in groups]
    text = " " + VideoRow.search_title + " | " + VideoRow.search_channel_name + " "
    # With the ~ operator, the planner expects few matches and sorts every match of a common word.
    match = func.regexp_match(text, f"^{''.join(lookaheads)}")
    return and_(*index_conditions, match.is_not(None))
