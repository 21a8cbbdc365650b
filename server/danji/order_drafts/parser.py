from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import date, datetime, time

from danji.core.clock import SEOUL
from danji.core.pasted_text import split_clean_lines
from danji.menu.models import MenuItem
from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import Topic, compile_keywords
from danji.order_drafts.lettering import find_lettering, remove_lettering
from danji.order_drafts.menu_matching import DraftLine, match_menu
from danji.order_drafts.names import find_name
from danji.order_drafts.phones import find_phone
from danji.order_drafts.pickup import find_pickup_date, find_pickup_time
from danji.order_drafts.sections import Section, split_sections

MAX_TEXT_LENGTH = 5000

ORDER_INTENT = compile_keywords(
    r"(?:주문|예약|픽업|수령|방문) ?"
    r"(?:할[게께]|하겠|합니다|이요|요\b|하려|하고 ?싶|부탁|해 ?주|넣|원해|희망|드[려립])"
    r"|(?:찾을|찾으러 ?갈|가지러 ?갈|찾아갈|갈|로 ?할)[게께]|찾아가고 ?싶|로 ?"
    r"(?:해 ?주|부탁)|(?:개|하나|호) ?(?:주세|부탁)"
    r"|(?:like|want|love) to (?:order|book|reserve|pick)|i'd like|i(?:'ll| will) (?:take|pick|come)"
    r"|(?:can|could) i (?:order|get|have)|please (?:book|reserve)"
)
QUESTION = compile_keywords(r"\?|[나가까]요|는지|궁금|문의")
CANCELLATION = compile_keywords(r"취소 ?(?:할|하|해|부탁|요청|가능)|\bcancel")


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
    all_sections = []
    dated_sections = []
    for message in messages:
        for section in split_sections(split_clean_lines(message.text)):
            all_sections.append(section)
            dated_sections.append((hide_lettering(section), message.received_at.astimezone(SEOUL)))
    sections = [section for section, _ in dated_sections]
    product_text = "\n".join(
        section.text for section in sections if section.is_about(Topic.PRODUCT, Topic.UNLABELLED)
    )
    draft = OrderDraft(
        customer_name=find_name(sections),
        phone=find_phone(sections),
        pickup_date=find_pickup_date(dated_sections),
        pickup_time=find_pickup_time(sections),
        lettering=find_lettering(all_sections),
        lines=match_menu(product_text, menu),
    )
    return draft if is_order(draft, sections) else OrderDraft()


def hide_lettering(section: Section) -> Section:
    return section if section.is_labelled else replace(section, text=remove_lettering(section.text))


def is_order(draft: OrderDraft, sections: list[Section]) -> bool:
    if any(section.is_about(Topic.NAME, Topic.PICKUP, Topic.LETTERING) for section in sections):
        return True
    sentences = "\n".join(section.text for section in sections)
    if CANCELLATION.search(sentences):
        return False
    if ORDER_INTENT.search(sentences):
        return True
    personal_count = count_mentioned(draft.customer_name, draft.phone, draft.lettering)
    detail_count = personal_count + count_mentioned(draft.pickup_date, draft.pickup_time)
    is_enquiry = personal_count == 0 and QUESTION.search(sentences)
    return detail_count + bool(draft.lines) >= 2 and not is_enquiry


def count_mentioned(*findings: object) -> int:
    return sum(finding != Finding() for finding in findings)
