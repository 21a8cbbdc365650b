"""Decides what a form label, such as "픽업 날짜/시간", asks for."""

import re
from enum import Enum, auto


class Topic(Enum):
    NAME = auto()
    PHONE = auto()
    PICKUP = auto()
    LETTERING = auto()
    # Sizes, flavours and any label that is not recognized.
    PRODUCT = auto()
    # Another person, another date, or a detail that no draft field holds.
    UNRELATED = auto()
    UNLABELLED = auto()


def compile_keywords(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)


HINT = re.compile(r"\([^()]*\)")
CONJUNCTION = compile_keywords(r"[/,&·+]| 및 |[와과] | and ")

OTHER_PERSON = (
    r"입금|송금|받는|받으|받을|수령[인자]|픽업[인자]|(?:픽업|수령)하|오시는 ?분|대리|주인공|비상"
    r"|payer|deposit|recipient|receiver|picked up by|pick ?up person|collector"
)

# The first match wins.
TOPIC_KEYWORDS = [
    (Topic.PICKUP, r"(?:픽업|수령|받으|받는|받을|오시는|찾)\S* ?(?:희망)? ?(?:날|일|시간|시각)"),
    (Topic.UNRELATED, OTHER_PERSON),
    (Topic.UNRELATED, r"영수증|계좌|사업자|(?:주문|예약|디자인|도안) ?번호|receipt|account"),
    (Topic.UNRELATED, r"생일|생신|생년|기념|행사|주문 ?(?:일|날)|작성|통화|birthday|event|party"),
    (
        Topic.UNRELATED,
        r"색|컬러|위치|폰트|글씨체|카드|토퍼|판 ?문구|colou?r|font|card|topper|board",
    ),
    (Topic.UNRELATED, r"요청|기타|비고|참고|메모|문의|주소|알레르기|알러지|note|request|allerg"),
    (Topic.LETTERING, r"문구|레터링|글씨|글자|글귀|멘트|메[시세]지"),
    (Topic.LETTERING, r"lettering|message|wording|writing|inscription|\btext\b"),
    (
        Topic.PHONE,
        r"연락|전화|전번|휴대|핸드폰|폰|번호|phone|contact|mobile|\b(?:tel|cell|h\.?p)\b",
    ),
    (Topic.PRODUCT, r"케이크|케익|메뉴|상품|제품|사이즈|크기|맛|시트|크림|수량|디자인|옵션"),
    (Topic.PRODUCT, r"cake|item|product|size|flavou?r|quantity|design"),
    (Topic.NAME, r"성함|성명|이름|주문자|예약자|고객명|(?:주문|예약)하\S* ?분|name|ordered by"),
    (Topic.PICKUP, r"픽업|수령|날짜|일시|일자|일정|시간|시각|요일|예약일|희망일|방문|언제"),
    (Topic.PICKUP, r"\b(?:date|time|day|when|pick[ -]?up|collect(?:ion)?)\b"),
]
TOPIC_PATTERNS = [(topic, compile_keywords(keywords)) for topic, keywords in TOPIC_KEYWORDS]


def classify_label(label: str) -> frozenset[Topic]:
    """Return the topics of `label`, or an empty set if none of its words is known."""
    parts = CONJUNCTION.split(HINT.sub("", label))
    topics = {topic for part in parts if (topic := find_topic(part))}
    # In "입금자명/연락처" the first word says whose details the others are.
    if find_topic(parts[0]) is Topic.UNRELATED and not re.search("주문자|예약자", label):
        topics &= {Topic.UNRELATED, Topic.LETTERING}
    return frozenset(topics)


def find_topic(text: str) -> Topic | None:
    return next((topic for topic, pattern in TOPIC_PATTERNS if pattern.search(text)), None)
