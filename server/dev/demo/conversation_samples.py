"""Invented chats and saved replies, each text as (English, Korean)."""

from dataclasses import dataclass
from datetime import timedelta

from danji.channels.enums import Channel
from danji.inbox.models import Direction
from danji.orders.status import OrderStatus

IN = Direction.INBOUND
OUT = Direction.OUTBOUND


@dataclass(frozen=True)
class DemoMessage:
    direction: Direction
    english: str = ""
    korean: str = ""
    photo_name: str | None = None


@dataclass(frozen=True)
class DemoChat:
    channel: Channel
    messages: list[DemoMessage]
    name: tuple[str, str] | None = None
    age: timedelta = timedelta()
    unread_count: int = 0
    # Takes the customer and the time from the newest demo order with this status.
    order_status: OrderStatus | None = None


FORM_LINK = DemoMessage(
    OUT, "Here is our order form:\n{form_link}", "아래 주문서를 작성해 주세요.\n{form_link}"
)

CHATS = [
    DemoChat(
        Channel.KAKAO,
        [
            DemoMessage(
                IN, "Hello! Can I order a cake for Saturday?", "안녕하세요! 토요일 케이크 되나요?"
            ),
            DemoMessage(
                OUT,
                "Yes, Saturday still has room. What would you like?",
                "네, 토요일 예약 가능해요. 어떤 케이크로 하시겠어요?",
            ),
            DemoMessage(IN, photo_name="strawberry-cake"),
            DemoMessage(
                IN,
                "Name: Seo Arin\n010-5550-0177\nSaturday 3:30 pm, strawberry cake 18 cm",
                "성함: 서아린\n010-5550-0177\n토요일 오후 3시 반, 딸기 생크림 케이크 2호",
            ),
        ],
        name=("Seo Arin", "서아린"),
        age=timedelta(minutes=4),
    ),
    DemoChat(
        Channel.INSTAGRAM,
        [
            DemoMessage(IN, photo_name="lettering-cake"),
            DemoMessage(IN, "Could you do one like this?", "이런 디자인도 가능할까요?"),
        ],
        name=("mina.bakes", "mina.bakes"),
        age=timedelta(minutes=9),
        unread_count=2,
    ),
    DemoChat(
        Channel.NAVER,
        [DemoMessage(IN, "Is the chocolate cake nut-free?", "초코 케이크에 견과류 들어가나요?")],
        age=timedelta(minutes=26),
        unread_count=1,
    ),
    DemoChat(
        Channel.KAKAO,
        [
            DemoMessage(IN, "How do I book a cake?", "케이크 예약은 어떻게 하나요?"),
            FORM_LINK,
            DemoMessage(IN, "I just sent the order form!", "방금 주문서 보냈어요!"),
        ],
        unread_count=1,
        order_status=OrderStatus.REQUESTED,
    ),
    DemoChat(
        Channel.INSTAGRAM,
        [
            DemoMessage(IN, "Do you deliver?", "혹시 배달도 되나요?"),
            DemoMessage(OUT, "Sorry, we only do pickups.", "죄송해요, 매장 픽업만 가능합니다."),
        ],
        name=("haru_table", "haru_table"),
        age=timedelta(hours=22),
    ),
    DemoChat(
        Channel.NAVER,
        [
            DemoMessage(IN, "I'd like to order again.", "지난번에 맛있어서 또 주문하려고요."),
            FORM_LINK,
            DemoMessage(OUT, "Got it, thank you!", "주문서 확인했어요. 감사합니다!"),
        ],
        order_status=OrderStatus.CONFIRMED,
    ),
    DemoChat(
        Channel.INSTAGRAM,
        [
            DemoMessage(IN, photo_name="macarons"),
            DemoMessage(IN, "Thank you, they were lovely 💕", "덕분에 선물 잘했어요 💕"),
        ],
        name=("sweet.dami", "sweet.dami"),
        age=timedelta(days=4),
    ),
]

SAVED_REPLIES = [
    (
        ("Storage", "보관 방법"),
        (
            "Keep the cake in the fridge and enjoy it within two days.",
            "케이크는 냉장 보관하시고 이틀 안에 드시는 게 가장 맛있어요.",
        ),
    ),
    (
        ("Parking", "주차 안내"),
        (
            "You can park behind the building for 15 minutes.",
            "건물 뒤편에 15분간 주차하실 수 있어요.",
        ),
    ),
]
