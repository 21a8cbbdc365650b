"""Text that the server writes outside the order page's script."""

from dataclasses import dataclass

from danji.shops.models import Language


@dataclass(frozen=True)
class PageTexts:
    form_title: str
    form_description: str
    order_title: str
    order_description: str
    not_found_title: str
    fallback: str
    event_summary: str


PAGE_TEXTS = {
    Language.ENGLISH: PageTexts(
        form_title="Order from {shop_name}",
        form_description="Choose from the menu and book a pickup time.",
        order_title="Your order from {shop_name}",
        order_description="See the status, the pickup time and how to pay.",
        not_found_title="Page not found",
        fallback="If this page doesn't load, reload it or open it in another browser.",
        event_summary="Pickup at {shop_name}",
    ),
    Language.KOREAN: PageTexts(
        form_title="{shop_name} 주문서",
        form_description="메뉴와 픽업 시간을 골라 예약하세요.",
        order_title="{shop_name} 주문 확인",
        order_description="진행 상황과 픽업 시간, 입금 방법을 확인하세요.",
        not_found_title="페이지를 찾을 수 없어요",
        fallback="화면이 열리지 않으면 새로고침하거나 다른 브라우저에서 열어 주세요.",
        event_summary="{shop_name} 픽업",
    ),
}
