"""Extracts an order draft from a customer's messages."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time

from danji.core.clock import SEOUL
from danji.core.pasted_text import split_clean_lines
from danji.menu.models import MenuItem
from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import Topic
from danji.order_drafts.lettering import find_lettering, mask_lettering
from danji.order_drafts.menu_matching import DraftLine, match_menu
from danji.order_drafts.names import find_name
from danji.order_drafts.patterns import compile_keywords
from danji.order_drafts.phones import find_phone
from danji.order_drafts.pickup import find_pickup_date, find_pickup_time
from danji.order_drafts.sections import Section, split_sections

MAX_TEXT_LENGTH = 5000

ORDER_INTENT = compile_keywords(
    # "예약할게요", "픽업이요", "주문 부탁드려요"
    r"(?:주문|예약|픽업|수령|방문) ?"
    r"(?:할[게께]|하겠|합니다|이요|요\b|하려|하고 ?싶|부탁|해 ?주|넣|원해)",
    r"(?:주문|예약|픽업) ?(?:희망|드[려립]|입니다)",
    # "찾으러 갈게요", "1호로 해주세요", "하나 주세요"
    r"(?:찾을|러 ?갈|찾아갈|로 ?할)[게께]|찾아가고 ?싶"
    r"|로 ?(?:해 ?주|부탁)|(?:개|하나|호) ?(?:주세|부탁)",
    r"(?:like|want|love) to (?:order|book|reserve|pick)|i'd like|i(?:'ll| will) (?:take|pick|come)",
    r"(?:can|could|may) i (?:order|get|have)|please (?:book|reserve)",
)
QUESTION = compile_keywords(r"\?|[나가까]요|는지|궁금|문의")
# "예약 취소할게요". A form's notice, "3일 전까지 취소 가능", is no cancellation.
CANCELLATION = compile_keywords(
    r"(?:^|(?:주문|예약|케이크|[건거일데만])[은을는]? ?)취소 ?"
    r"(?:할[게께]|하겠|하고 싶|하려|해 ?주|부탁)",
    r"\bcancel (?:my|the|it)|(?:to|please) cancel",
)
SOLICITATION = compile_keywords(r"협업|협찬|체험단|제휴|광고|마케팅")
CANCELLATION_ENQUIRY = compile_keywords(r"취소|\bcancel")
# A message that only announces the next one: "문구는요".
ANNOUNCEMENT = re.compile(r"(?P<label>문구|레터링|이름|성함)[은는]요?")
QUANTITY_LABEL = compile_keywords(r"^(?:주문 ?)?(?:수량|개수|갯수|quantity|qty)")


@dataclass(frozen=True)
class ChatMessage:
    text: str
    # Relative dates count from this time.
    received_at: datetime


@dataclass(frozen=True)
class OrderDraft:
    customer_name: Finding[str] = field(default_factory=Finding)
    phone: Finding[str] = field(default_factory=Finding)
    pickup_date: Finding[date] = field(default_factory=Finding)
    pickup_time: Finding[time] = field(default_factory=Finding)
    lettering: Finding[str] = field(default_factory=Finding)
    lines: list[DraftLine] = field(default_factory=list)


def parse_messages(messages: Sequence[ChatMessage], menu: Sequence[MenuItem] = ()) -> OrderDraft:
    """Extract what `messages` state. An enquiry or a cancellation gives an empty draft."""
    sections = remove_cancelled_sections(list_sections(messages))
    masked_sections = [mask_lettering(section) for section in sections]
    draft = OrderDraft(
        customer_name=find_name(masked_sections),
        phone=find_phone(masked_sections),
        pickup_date=find_pickup_date(masked_sections),
        pickup_time=find_pickup_time(masked_sections),
        lettering=find_lettering(sections),
        lines=match_menu(join_product_text(masked_sections), menu),
    )
    return draft if is_order(draft, masked_sections) else OrderDraft()


def list_sections(messages: Sequence[ChatMessage]) -> list[Section]:
    sections = []
    announced_label = ""
    for index, message in enumerate(messages):
        text = announced_label + message.text
        announcement = ANNOUNCEMENT.fullmatch(" ".join(split_clean_lines(message.text)))
        announced_label = f"{announcement['label']}: " if announcement else ""
        if not announcement:
            sections += split_sections(text, index, message.received_at.astimezone(SEOUL))
    return sections


def remove_cancelled_sections(sections: list[Section]) -> list[Section]:
    """Keep only what follows the customer's last cancellation."""
    for index, section in reversed(list(enumerate(sections))):
        if not section.is_labelled and CANCELLATION.search(section.text):
            return sections[index + 1 :]
    return sections


def join_product_text(sections: list[Section]) -> str:
    return "\n".join(
        f"수량 {section.text}" if QUANTITY_LABEL.match(section.label) else section.text
        for section in sections
        if section.is_about(Topic.PRODUCT, Topic.UNLABELLED)
    ).replace("_", " ")


def is_order(draft: OrderDraft, sections: list[Section]) -> bool:
    if any(section.is_about(Topic.NAME, Topic.PICKUP, Topic.LETTERING) for section in sections):
        return True
    sentences = "\n".join(section.text for section in sections)
    if CANCELLATION_ENQUIRY.search(sentences) and QUESTION.search(sentences):
        return False
    if ORDER_INTENT.search(sentences):
        return True
    if SOLICITATION.search(sentences):
        return False
    personal_count = count_mentioned(draft.customer_name, draft.phone, draft.lettering)
    detail_count = personal_count + count_mentioned(draft.pickup_date, draft.pickup_time)
    is_enquiry = personal_count == 0 and QUESTION.search(sentences)
    return detail_count + bool(draft.lines) >= 2 and not is_enquiry


def count_mentioned(*findings: object) -> int:
    return sum(finding != Finding() for finding in findings)
