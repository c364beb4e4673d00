"""Normalization of typed and pasted text."""

import re
import unicodedata

# Zero-width space, direction marks and BOM.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
# Invisible too, but kept in a word, because they shape Indic text.
JOINERS = "\u200c\u200d"
SEPARATORS = re.compile(r"[\s\-\u2010-\u2015.,/()#'\"\u2018\u2019\u201c\u201d]")


def normalize_whitespace(text: str) -> str:
    words = INVISIBLE_CHARACTERS.sub("", text).split()
    return " ".join(word for word in words if word.strip(JOINERS))


def compact_text(text: str) -> str:
    """Remove spaces and punctuation, and convert the digits of any script to ASCII."""
    composed_text = unicodedata.normalize("NFKC", normalize_whitespace(text))
    return re.sub(r"\d", lambda digit: str(int(digit[0])), SEPARATORS.sub("", composed_text))


def normalize_identifier(text: str) -> str:
    return compact_text(text).upper()


def normalize_search_term(text: str) -> str:
    return compact_text(text).casefold()


def build_search_text(*values: str | None) -> str:
    """Return the stored text in which normalised search terms are looked up."""
    return " ".join(normalize_search_term(value) for value in values if value)


def normalize_phone(text: str) -> str:
    """Remove separators and any country or trunk prefix before a 10-digit number."""
    return re.sub(r"^(\+91|0091|91|0)(?=\d{10}$)", "", compact_text(text))
