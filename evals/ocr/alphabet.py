"""The output classes of the Latin head."""

import string
import unicodedata

VIETNAMESE_LETTERS = "đ" + "".join(
    unicodedata.normalize("NFC", vowel + tone)
    for vowel in "aăâeêioôơuưy"
    for tone in ("", "\u0300", "\u0301", "\u0303", "\u0309", "\u0323")
)
EUROPEAN_LETTERS = "äåæçëîïñöøûüąćčďęěğłńňőœřśşšťůűźżžșț"
CURRENCY_SIGNS = "€£¥₫₹₩₱₺฿"
LETTERS = VIETNAMESE_LETTERS + EUROPEAN_LETTERS
ASCII_CHARACTERS = string.ascii_letters + string.digits + " !\"#$%&'()*+,-./:;<=>?@[]_|"

# Class 0 is the CTC blank.
ALPHABET = ["", *sorted(set(ASCII_CHARACTERS + LETTERS + LETTERS.upper() + "ßıİ" + CURRENCY_SIGNS))]

# The most similar ASCII character, where Unicode defines no decomposition.
ASCII_LOOKALIKES = dict(zip("đĐłŁøØæÆœŒßı€£¥₫₹₩₱₺฿", "dDlLoOaEoEBiEEYdRWPtB"))


def decompose_character(character: str) -> tuple[str, str]:
    """Returns the ASCII base of `character` and the marks that distinguish it from that base."""
    if character in ASCII_LOOKALIKES:
        return ASCII_LOOKALIKES[character], character
    decomposition = unicodedata.normalize("NFD", character)
    return decomposition[:1], decomposition[1:]
