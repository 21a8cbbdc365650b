"""The e-mail that lists the alerts which no device acknowledged."""

from collections import Counter
from collections.abc import Sequence

from danji.owner_alerts.models import AlertKind, OwnerAlert
from danji.shops.models import Language, Shop

MAX_LINE_COUNT = 30

CHANNEL_NAMES = {
    Language.KOREAN: {"kakao": "카카오톡", "instagram": "인스타그램", "naver": "네이버 톡톡"},
    Language.ENGLISH: {"kakao": "KakaoTalk", "instagram": "Instagram", "naver": "Naver TalkTalk"},
}

LINES = {
    Language.KOREAN: {
        AlertKind.NEW_ORDER: "{subject}님의 새 주문",
        AlertKind.NEW_MESSAGE: "{subject}님의 새 메시지",
        AlertKind.CHANNEL_EXPIRED: "{subject} 연결이 만료되었어요",
        AlertKind.SEND_FAILED: "{subject}님께 메시지를 보내지 못했어요",
    },
    Language.ENGLISH: {
        AlertKind.NEW_ORDER: "New order from {subject}",
        AlertKind.NEW_MESSAGE: "New message from {subject}",
        AlertKind.CHANNEL_EXPIRED: "The {subject} connection has expired",
        AlertKind.SEND_FAILED: "A message to {subject} could not be sent",
    },
}

SUBJECTS = {
    Language.KOREAN: "[{shop_name}] 확인하지 않은 알림 {alert_count}건",
    Language.ENGLISH: "[{shop_name}] Alerts you missed: {alert_count}",
}

FOOTERS = {
    Language.KOREAN: "단지 앱에서 확인해 주세요. 알림은 앱의 설정에서 끌 수 있어요.",
    Language.ENGLISH: "Open Danji to respond. You can turn these alerts off in Settings.",
}


def format_line(alert: OwnerAlert, language: Language) -> str:
    is_channel = alert.kind is AlertKind.CHANNEL_EXPIRED
    subject = CHANNEL_NAMES[language][alert.subject] if is_channel else alert.subject
    return LINES[language][alert.kind].format(subject=subject)


def build_digest(shop: Shop, alerts: Sequence[OwnerAlert]) -> tuple[str, str]:
    """Return the e-mail's subject and body. Equal alerts share one line."""
    line_counts = Counter(format_line(alert, shop.language) for alert in alerts)
    lines = [
        f"- {line}" + (f" ({count})" if count > 1 else "") for line, count in line_counts.items()
    ]
    if len(lines) > MAX_LINE_COUNT:
        lines[MAX_LINE_COUNT:] = ["- …"]
    subject = SUBJECTS[shop.language].format(shop_name=shop.name, alert_count=len(alerts))
    return subject, "\n".join([*lines, "", FOOTERS[shop.language]])
