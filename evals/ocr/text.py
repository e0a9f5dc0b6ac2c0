"""Random lines with the words, amounts and punctuation of a receipt."""

import functools
import itertools
import random
import string
import unicodedata

import wordfreq

from alphabet import ALPHABET, CURRENCY_SIGNS, decompose_character

LANGUAGE_WEIGHTS = {
    "vi": 46, "en": 22, "de": 5, "fr": 4, "es": 3, "pt": 3, "pl": 3, "cs": 3, "tr": 3,
}
LANGUAGE_WEIGHTS |= dict.fromkeys(["it", "sv", "da", "fi", "hu", "ro", "nl", "id"], 1)
CURRENCY_CODES = [
    "VND", "VNĐ", "đ", "đ", "d", "EUR", "USD", "GBP", "CHF", "RM", "Rp", "zł", "Kč", "kr",
]
VIETNAMESE_RECEIPT_TERMS = (
    "tổng cộng,tổng tiền,thành tiền,tiền mặt,tiền thừa,tiền thối,thanh toán,hóa đơn,"
    "phiếu tính tiền,"
    "chiết khấu,giảm giá,thuế,phí dịch vụ,số lượng,đơn giá,khách đưa,trả lại,chuyển khoản,số dư,"
    "người nhận,nội dung,mã giao dịch,thẻ,điểm,đổi trả,sản phẩm,địa chỉ,điện thoại,quầy,thu ngân,"
    "cửa hàng,siêu thị,cổ phần,quận,phường,ngày,tháng,năm,giờ,đồng,nghìn,triệu,cảm ơn,quý khách"
).split(",")
VOCABULARY_SIZE = 6000
# Flattens word frequencies so that rare letters appear.
FREQUENCY_EXPONENT = 0.5


def count_stacked_marks(word: str) -> int:
    return max(len(unicodedata.normalize("NFD", character)) for character in word) - 1


@functools.cache
def load_vocabulary(language: str) -> tuple[list[str], list[float]]:
    """Returns words and their cumulative weights, which favour words with diacritics."""
    characters = set(ALPHABET)
    words = [
        word
        for word in wordfreq.top_n_list(language, VOCABULARY_SIZE)
        if set(word) <= characters and word[0].isalpha()
    ]
    frequencies = wordfreq.get_frequency_dict(language)
    weights = (
        frequencies[word] ** FREQUENCY_EXPONENT * 3 ** count_stacked_marks(word) for word in words
    )
    return words, list(itertools.accumulate(weights))


def generate_word(language: str) -> str:
    if language == "vi" and random.random() < 0.08:
        return random.choice(VIETNAMESE_RECEIPT_TERMS)
    words, weights = load_vocabulary(language)
    word = random.choices(words, cum_weights=weights)[0]
    # wordfreq folds case, which removes every ß.
    return word.replace("ss", "ß") if language == "de" and random.random() < 0.7 else word


def generate_amount() -> str:
    integer = int(10 ** random.uniform(-0.3, 3.6))
    amount = random.choice([f"{integer:,}.{random.randrange(100):02}"] * 2 + [f"{integer * 500:,}"])
    if random.random() < 0.5:
        amount = amount.translate(str.maketrans(",.", ".,"))
    unit = random.choice(random.choice([CURRENCY_SIGNS, "$$$€€€££₫₫đđ", CURRENCY_CODES]))
    space = random.choice(["", " "])
    amount = random.choice([amount, unit + space + amount, amount + space + unit])
    return random.choice(["-", "+"] + [""] * 12) + amount


def generate_code() -> str:
    first, second, third = (random.randrange(limit) for limit in (32, 32, 60))
    separator = random.choice("//.-:")
    return random.choice(
        [
            f"{first:02}{separator}{second:02}{separator}{random.choice(['', '20'])}{third:02}",
            f"{first}:{third:02}",
            f"{first * random.choice([1, 10, 50])}"
            f"{random.choice(['%', 'x', 'g', 'kg', 'ml', 'L'])}",
            f"{random.choice(['#', 'x', '@', 'No.', '****'])}{third}",
            str(random.randrange(10)),
            str(random.randrange(10 ** random.randint(1, 9))),
            "".join(random.choices(string.ascii_uppercase, k=random.randint(1, 4))),
            random.choice("&&--/:=*+|"),
        ]
    )


def generate_line(min_length: int) -> str:
    language = random.choices(list(LANGUAGE_WEIGHTS), LANGUAGE_WEIGHTS.values())[0]
    change_case = random.choice([str.upper, str.upper, str.capitalize, str.capitalize, str.lower])
    line = ""
    while len(line) < min_length:
        token = random.choices(
            [change_case(generate_word(language)), generate_amount(), generate_code()], [78, 11, 11]
        )[0]
        template = random.choices(
            [
                "{} ", "{}: ", "{}, ", "{}. ", "{}.", "{}:",
                "({}) ", "{}/", "{}-", "{}! ", "{}? ", "[{}] ",
            ],
            [160, 12, 8, 4, 3, 2, 4, 2, 2, 2, 0.5, 0.5],
        )[0]
        line += template.format(token)
    # Many printers omit diacritics, and the head must not restore them from the spelling.
    if random.random() < 0.12:
        line = "".join(decompose_character(c)[0] if c.isalpha() else c for c in line)
    return line.strip()
