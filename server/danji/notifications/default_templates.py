"""The bodies that every shop starts with, registered once under the operator's sender."""

from danji.core.digests import compute_digest
from danji.notifications.enums import Trigger

DEFAULT_OFFSET_HOURS = 24

DEFAULT_BODIES: dict[str, dict[Trigger, str]] = {
    "ko": {
        Trigger.ORDER_RECEIVED: (
            "[{shopName}] {customerName}님, 주문이 접수되었습니다.\n"
            "확인 후 예약 확정 안내를 보내 드릴게요.\n\n"
            "픽업: {pickupAt}\n금액: {total}\n\n주문 내역: {orderLink}"
        ),
        Trigger.CONFIRMED: (
            "[{shopName}] {customerName}님, 예약이 확정되었습니다.\n\n"
            "픽업: {pickupAt}\n금액: {total}\n입금 계좌: {bankInfo}\n\n주문 내역: {orderLink}"
        ),
        Trigger.PAYMENT_REMINDER: (
            "[{shopName}] {customerName}님, 예약하신 주문의 입금이 아직 확인되지 않았습니다.\n\n"
            "금액: {total}\n입금 계좌: {bankInfo}\n\n"
            "이미 입금하셨다면 매장으로 알려 주세요.\n주문 내역: {orderLink}"
        ),
        Trigger.PICKUP_REMINDER: (
            "[{shopName}] {customerName}님, 예약하신 픽업 일정을 안내해 드립니다.\n\n"
            "픽업: {pickupAt}\n\n"
            "시간 변경이 필요하시면 매장으로 미리 알려 주세요.\n주문 내역: {orderLink}"
        ),
        Trigger.READY: (
            "[{shopName}] {customerName}님, 주문하신 상품이 준비되었습니다.\n\n"
            "픽업: {pickupAt}\n\n주문 내역: {orderLink}"
        ),
        Trigger.CANCELLED: (
            "[{shopName}] {customerName}님, {pickupAt} 픽업 주문이 취소되었습니다.\n"
            "궁금하신 점은 매장으로 문의해 주세요.\n\n주문 내역: {orderLink}"
        ),
    },
    "en": {
        Trigger.ORDER_RECEIVED: (
            "[{shopName}] Hi {customerName}, we have received your order "
            "and will confirm it shortly.\n\n"
            "Pickup: {pickupAt}\nTotal: {total}\n\nYour order: {orderLink}"
        ),
        Trigger.CONFIRMED: (
            "[{shopName}] Hi {customerName}, your order is confirmed.\n\n"
            "Pickup: {pickupAt}\nTotal: {total}\nBank transfer: {bankInfo}\n\n"
            "Your order: {orderLink}"
        ),
        Trigger.PAYMENT_REMINDER: (
            "[{shopName}] Hi {customerName}, we have not received your payment yet.\n\n"
            "Amount due: {total}\nBank transfer: {bankInfo}\n\n"
            "If you have already paid, please let us know.\nYour order: {orderLink}"
        ),
        Trigger.PICKUP_REMINDER: (
            "[{shopName}] Hi {customerName}, your pickup is coming up.\n\n"
            "Pickup: {pickupAt}\n\n"
            "If you need another time, please tell us in advance.\nYour order: {orderLink}"
        ),
        Trigger.READY: (
            "[{shopName}] Hi {customerName}, your order is ready.\n\n"
            "Pickup: {pickupAt}\n\nYour order: {orderLink}"
        ),
        Trigger.CANCELLED: (
            "[{shopName}] Hi {customerName}, your order for {pickupAt} has been cancelled.\n"
            "Please contact us if you have any questions.\n\nYour order: {orderLink}"
        ),
    },
}


def get_default_code(body: str) -> str:
    """Derive the template code from body, so that a reworded default gets its own review."""
    return f"D_{compute_digest(body)[:24]}"
