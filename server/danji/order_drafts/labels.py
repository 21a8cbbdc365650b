"""Decides what a form label, such as "픽업 날짜/시간", asks for."""

from enum import Enum, auto

from danji.order_drafts.patterns import LETTERING_WORD, PARENTHETICAL, compile_keywords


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


CONJUNCTION = compile_keywords(r"[/,&·+]| 및 |[와과] | and ")
ORDERER_LABEL = compile_keywords("주문자|예약자")

PICKUP_TIME_LABEL = compile_keywords(
    r"(?:픽업|수령|받으|받는|받을|오시는|찾)\S* ?(?:희망)? ?(?:날|일|시간|시각)"
)
OTHER_PERSON_LABEL = compile_keywords(
    r"입금|송금|예금주|(?<!연락 )받[는으을]|수령[인자]|픽업[인자]|(?:픽업|수령)하\S* ?(?:분|사람)",
    r"오시는 ?분|대리(?:인| ?수령| ?픽업)|주인공|비상|아기"
    r"|아이(?!싱)|강아지|고양이|반려|회사|업체|(?:넣을|들어갈) ?이름",
    r"payer|deposit|recipient|receiver|picked up by|pick ?up person|collector|company|\bpet\b",
)
OTHER_NUMBER_LABEL = compile_keywords(
    r"영수증|계좌|사업자|(?:주문|예약|디자인|도안) ?번호|receipt|account"
)
OTHER_TIME_LABEL = compile_keywords(
    r"생일(?! ?(?:축하 ?)?문구)|생신|생년|기념|행사|잔치|예식|파티|사용|드시는|이동|소요|영업|운영",
    r"주문 ?(?:일|날)|작성 ?일|통화|birthday(?! message)|event|party",
)
DECORATION_LABEL = compile_keywords(
    r"색|컬러|위치|폰트|글씨체|유무|여부|카드|토퍼|픽 ?문구|판 ?(?:문구|레터링)|보드",
    r"colou?r|font|card|topper|board",
)
REMARK_LABEL = compile_keywords(
    r"요청|기타|비고|참고|메모|문의|주소|알레르기|알러지|note|request|allerg"
)
LETTERING_LABEL = compile_keywords(
    LETTERING_WORD,
    r"(?:들어갈|넣을|적을|쓸|새길) ?(?:글|말|내용)",
    r"lettering|message|wording|writ(?:e|ing)|inscription|\b(?:text|say)\b",
)
PHONE_LABEL = compile_keywords(
    r"연락|전화|전번|휴대|폰|번호|phone|contact|mobile|\b(?:tel|cell|h\.?p)\b|^number"
)
PRODUCT_LABEL = compile_keywords(
    r"케이크|케익|메뉴|상품|제품|사이즈|크기|맛|시트|크림|수량|디자인|옵션",
    r"cake|item|product|size|flavou?r|quantity|design",
)
NAME_LABEL = compile_keywords(
    r"성함|성명|이름|주문[자인]|예약[자인]|고객명|담당자|보내는"
    r"|(?:주문|예약)하\S* ?분|\bname|ordered by"
)
PICKUP_LABEL = compile_keywords(
    r"픽업|수령|날짜|일시|일자|일정|시간|시각|요일|예약일|희망일|방문|언제",
    r"\b(?:date|time|day|when|pick[ -]?up|collect(?:ion)?)\b",
)

# The first match wins: "받으실 날짜" is the pickup, "받으실 분" another person.
TOPIC_PATTERNS = [
    (PICKUP_TIME_LABEL, Topic.PICKUP),
    (OTHER_PERSON_LABEL, Topic.UNRELATED),
    (OTHER_NUMBER_LABEL, Topic.UNRELATED),
    (OTHER_TIME_LABEL, Topic.UNRELATED),
    (DECORATION_LABEL, Topic.UNRELATED),
    (REMARK_LABEL, Topic.UNRELATED),
    (LETTERING_LABEL, Topic.LETTERING),
    (PHONE_LABEL, Topic.PHONE),
    (PRODUCT_LABEL, Topic.PRODUCT),
    (NAME_LABEL, Topic.NAME),
    (PICKUP_LABEL, Topic.PICKUP),
]


def classify_label(label: str) -> frozenset[Topic]:
    """Return the topics of `label`, or an empty set if none of its words is known."""
    parts = split_label(label)
    topics = {topic for part in parts if (topic := find_topic(part))}
    # In "입금자명/연락처" the first word says whose details the others are.
    if find_topic(parts[0]) is Topic.UNRELATED and not ORDERER_LABEL.search(
        PARENTHETICAL.sub("", label)
    ):
        topics &= {Topic.UNRELATED, Topic.LETTERING}
    return frozenset(topics)


def split_label(label: str) -> list[str]:
    return CONJUNCTION.split(PARENTHETICAL.sub("", label))


def find_topic(text: str) -> Topic | None:
    return next((topic for pattern, topic in TOPIC_PATTERNS if pattern.search(text)), None)
