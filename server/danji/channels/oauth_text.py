from danji.shops.models import Language

# The title and instruction of the callback page, by result or error code.
PAGE_TEXT = {
    Language.KOREAN: {
        "connected": (
            "인스타그램을 연결했어요",
            "이 창을 닫고 단지 앱으로 돌아가세요. 새 DM은 채팅에서 볼 수 있어요.",
        ),
        "channel_authorization_denied": (
            "연결을 취소했어요",
            "바뀐 것은 없어요. 연결하려면 단지 앱에서 다시 시작해 주세요.",
        ),
        "channel_authorization_expired": (
            "이미 사용했거나 만료된 링크예요",
            "단지 앱에서 연결 상태를 확인하고, 필요하면 다시 시작해 주세요.",
        ),
        "channel_account_selection": (
            "계정을 하나만 선택해 주세요",
            "단지 앱에서 다시 시작한 뒤, 가게의 프로페셔널 계정 하나만 선택해 주세요.",
        ),
        "channel_account_taken": (
            "다른 가게에 연결된 계정이에요",
            "그 가게의 설정에서 인스타그램 연결을 해제한 뒤 다시 시작해 주세요.",
        ),
        "failed": (
            "인스타그램을 연결하지 못했어요",
            "잠시 후 단지 앱에서 다시 시작하고, 요청하는 권한을 모두 허용해 주세요.",
        ),
    },
    Language.ENGLISH: {
        "connected": (
            "Instagram is connected",
            "Close this window and return to Danji. New messages will arrive in your Inbox.",
        ),
        "channel_authorization_denied": (
            "You cancelled the connection",
            "Nothing has changed. To connect, start again in Danji.",
        ),
        "channel_authorization_expired": (
            "This link has expired or was already used",
            "Check the connection in Danji, and start again there if you need to.",
        ),
        "channel_account_selection": (
            "Choose exactly one account",
            "Start again in Danji and select only your shop's professional account.",
        ),
        "channel_account_taken": (
            "Another shop uses this account",
            "Disconnect Instagram in that shop's Settings, then start again in Danji.",
        ),
        "failed": (
            "Instagram could not be connected",
            "Start again in Danji in a moment, and allow every permission that is requested.",
        ),
    },
}
