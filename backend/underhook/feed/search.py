"""Matches videos to a search. The app applies the same rules to its offline copy of the feed.

Text is normalised in Python, so results do not depend on the database locale.
"""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, false, func, or_

from underhook.feed.models import VideoRow

APOSTROPHE = re.compile("['`\u00b4\u02bc\u2018\u2019]")
WORD = re.compile(r"[^\W_]+")
# Letters that Unicode does not decompose.
LETTER_EQUIVALENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "æ": "ae", "ß": "ss", "\u03c2": "\u03c3"}
)
MAX_SHORT_TERM_LENGTH = 3


@dataclass(frozen=True)
class Term:
    # Only letters and digits.
    text: str
    is_quoted: bool


def normalize_text(text: str) -> str:
    """Return the words of `text`, in lowercase and without accents or apostrophes."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE.sub("", text)).lower()
    unaccented = "".join(char for char in decomposed if unicodedata.category(char)[0] != "M")
    return " ".join(WORD.findall(unaccented.translate(LETTER_EQUIVALENTS)))


def parse_terms(word: str) -> list[Term]:
    """Return the alternatives in `word`, which `|` separates."""
    return [
        Term(text, is_quoted=alternative.startswith('"'))
        for alternative in word.split("|")
        if (text := normalize_text(alternative).replace(" ", ""))
    ]


def build_term_pattern(term: Term) -> str:
    spaced_text = " ?".join(term.text)
    if term.is_quoted:
        return f" {spaced_text} "
    if len(term.text) <= MAX_SHORT_TERM_LENGTH and term.text.isascii():
        return f" {spaced_text}"
    # A match that spans words must start at one, or "kesa" would match "mistakes and".
    return f"{term.text}| {spaced_text}"


def build_group_pattern(terms: Sequence[Term]) -> str:
    return "|".join(map(build_term_pattern, terms))


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match the videos whose title or channel name has a term of every word of `query`.

    The terms of a word that starts with `-` are instead removed from the text before matching.
    """
    words = query.split()
    groups = [terms for word in words if not word.startswith("-") and (terms := parse_terms(word))]
    ignored_terms = [term for word in words if word.startswith("-") for term in parse_terms(word)]
    if not groups:
        return false()

    text = " " + VideoRow.search_title + " | " + VideoRow.search_channel_name + " "
    if ignored_terms:
        text = func.regexp_replace(text, build_group_pattern(ignored_terms), " | ", "g")
    # The trigram index serves these conditions, which select a superset of the pattern's matches.
    index_conditions = [
        or_(*(VideoRow.search_compact_text.like(f"%{term.text}%") for term in terms))
        for terms in groups
    ]
    lookaheads = [f"(?=.*(?:{build_group_pattern(terms)}))" for terms in groups]
    # With the ~ operator, the planner expects few matches and sorts every match of a common word.
    match = func.regexp_match(text, f"^{''.join(lookaheads)}")
    return and_(*index_conditions, match.is_not(None))
