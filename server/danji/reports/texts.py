"""The wording of the printed documents and the export."""

from dataclasses import dataclass

from danji.shops.models import Language


@dataclass(frozen=True)
class DocumentTexts:
    date_pattern: str
    won_pattern: str
    weekdays: list[str]

    print_button: str
    prep_sheet: str
    box_labels: str
    label_paper_hint: str
    printed_at: str
    order_count: str
    quantities: str
    orders: str
    no_options: str
    no_orders: str
    note: str
    paid: str
    balance_due: str
    unconfirmed: str
    includes_unconfirmed: str
    expired_title: str
    expired_message: str

    order_sheet: str
    item_sheet: str
    order_columns: list[str]
    item_columns: list[str]
    statuses: dict[str, str]
    channels: dict[str, str]


ENGLISH_TEXTS = DocumentTexts(
    date_pattern="{weekday}, {date:%b} {date.day}",
    won_pattern="₩{:,}",
    weekdays=["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
    print_button="Print",
    prep_sheet="Prep list",
    box_labels="Box labels",
    label_paper_hint="A4 with 8 labels of 99.1 × 67.7 mm. Print at 100%.",
    printed_at="As of {}",
    order_count="Orders: {}",
    quantities="Quantities",
    orders="By pickup time",
    no_options="No options",
    no_orders="No pickups on these dates.",
    note="Shop note",
    paid="Paid",
    balance_due="Unpaid {}",
    unconfirmed="Not confirmed",
    includes_unconfirmed="Includes unconfirmed orders: {}",
    expired_title="This link has expired",
    expired_message="Links work for 10 minutes. Go back to Danji and open the document again.",
    order_sheet="Orders",
    item_sheet="Items",
    order_columns=[
        "Order",
        "Pickup",
        "Status",
        "Name",
        "Phone",
        "Channel",
        "Items",
        "Adjustment",
        "Total",
        "Paid",
        "Depositor",
        "Cash receipt number",
        "Answers",
        "Note",
        "Ordered",
    ],
    item_columns=[
        "Order",
        "Pickup",
        "Status",
        "Item",
        "Options",
        "Quantity",
        "Unit price",
        "Amount",
        "Answers",
    ],
    statuses={
        "requested": "Requested",
        "confirmed": "Confirmed",
        "ready": "Ready",
        "pickedUp": "Picked up",
        "noShow": "No-show",
        "cancelled": "Cancelled",
        "rejected": "Rejected",
    },
    channels={
        "kakao": "KakaoTalk",
        "instagram": "Instagram",
        "naver": "Naver TalkTalk",
        "form": "Order form",
        "chat": "Chat",
        "manual": "Entered by the shop",
    },
)

KOREAN_TEXTS = DocumentTexts(
    date_pattern="{date.month}월 {date.day}일 ({weekday})",
    won_pattern="{:,}원",
    weekdays=list("월화수목금토일"),
    print_button="인쇄",
    prep_sheet="제작 목록",
    box_labels="상자 라벨",
    label_paper_hint="A4 8칸 라벨지(99.1 × 67.7mm)에 100% 크기로 인쇄해 주세요.",
    printed_at="{} 기준",
    order_count="주문 {}건",
    quantities="메뉴별 수량",
    orders="픽업 시간순",
    no_options="옵션 없음",
    no_orders="이 기간에는 픽업이 없어요.",
    note="사장님 메모",
    paid="입금 완료",
    balance_due="미입금 {}",
    unconfirmed="미확정",
    includes_unconfirmed="미확정 주문 {}건 포함",
    expired_title="링크가 만료됐어요",
    expired_message="링크는 10분 동안만 열려요. 단지 앱에서 다시 열어 주세요.",
    order_sheet="주문",
    item_sheet="품목",
    order_columns=[
        "주문 번호",
        "픽업 일시",
        "상태",
        "이름",
        "연락처",
        "경로",
        "메뉴",
        "금액 조정",
        "합계",
        "입금액",
        "입금자명",
        "현금영수증 번호",
        "답변",
        "메모",
        "주문 일시",
    ],
    item_columns=["주문 번호", "픽업 일시", "상태", "메뉴", "옵션", "수량", "단가", "금액", "답변"],
    statuses={
        "requested": "주문 접수",
        "confirmed": "예약 확정",
        "ready": "준비 완료",
        "pickedUp": "픽업 완료",
        "noShow": "노쇼",
        "cancelled": "취소",
        "rejected": "거절",
    },
    channels={
        "kakao": "카카오톡",
        "instagram": "인스타그램",
        "naver": "네이버 톡톡",
        "form": "주문서",
        "chat": "채팅",
        "manual": "직접 입력",
    },
)

TEXTS = {Language.ENGLISH: ENGLISH_TEXTS, Language.KOREAN: KOREAN_TEXTS}
