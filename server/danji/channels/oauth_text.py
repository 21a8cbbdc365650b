from danji.shops.models import Language

# The title and instruction of the callback page, by result or error code.
PAGE_TEXT = {
    Language.KOREAN: {
        "signed_in": (
            "단지 앱에 이 번호를 입력해 주세요",
            "번호를 입력한 가게는 내 인스타그램 DM을 읽고 답장할 수 있어요. "
            "누구에게도 알려 주지 마세요. 다른 사람이 보낸 링크로 들어왔다면 이 창을 닫아 주세요.",
        ),
        "channel_authorization_denied": (
            "연결을 취소했어요",
            "바뀐 것은 없어요. 연결하려면 단지 앱에서 다시 시작해 주세요.",
        ),
        "channel_authorization_expired": (
            "이미 사용했거나 만료된 링크예요",
            "단지 앱에서 연결 상태를 확인하고, 필요하면 다시 시작해 주세요.",
        ),
    },
    Language.ENGLISH: {
        "signed_in": (
            "Enter this code in Danji",
            "The shop that enters it can read and answer your Instagram messages, so never share "
            "it. If someone else sent you the link, close this window.",
        ),
        "channel_authorization_denied": (
            "You cancelled the connection",
            "Nothing has changed. To connect, start again in Danji.",
        ),
        "channel_authorization_expired": (
            "This link has expired or was already used",
            "Check the connection in Danji, and start again there if you need to.",
        ),
    },
}
