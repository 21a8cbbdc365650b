from enum import StrEnum


class Channel(StrEnum):
    KAKAO = "kakao"
    INSTAGRAM = "instagram"
    NAVER = "naver"


class ConnectionStatus(StrEnum):
    CONNECTED = "connected"
    EXPIRED = "expired"
    DISCONNECTED = "disconnected"


class EventKind(StrEnum):
    MESSAGE = "message"
    # A reply by the shop, sent through this server or typed in the channel's own app.
    ECHO = "echo"
    # The sender deleted the message that has the same external_message_id.
    UNSEND = "unsend"
    # The provider closed the reply window of the session that has the same session_id.
    SESSION_CLOSED = "sessionClosed"


class SendOutcome(StrEnum):
    SENT = "sent"
    WINDOW_CLOSED = "windowClosed"
    CREDENTIALS_EXPIRED = "credentialsExpired"
    # Not delivered, or deduplicated by the provider: a retry cannot produce a second copy.
    RETRYABLE = "retryable"
    # Not delivered, and a retry would fail again.
    REJECTED = "rejected"
    # Possibly delivered: an automatic retry could produce a second copy.
    UNKNOWN = "unknown"
