"""The wording of the password reset e-mail and page, by language."""

RESET_TEXT = {
    "ko": {
        "mail_subject": "[단지] 비밀번호 재설정 안내",
        "mail_body": (
            "아래 링크에서 새 비밀번호를 정해 주세요.\n\n{link}\n\n"
            "링크는 1시간 동안 한 번만 쓸 수 있어요.\n"
            "요청한 적이 없다면 이 메일은 무시하셔도 돼요. 비밀번호는 바뀌지 않아요.\n"
        ),
        "app_name": "단지",
        "language_name": "한국어",
        "form_title": "새 비밀번호 설정",
        "form_body": "비밀번호를 바꾸면 모든 기기에서 로그아웃돼요.",
        "email": "이메일",
        "password": "새 비밀번호",
        "password_hint": "8자 이상 입력해 주세요.",
        "confirmation": "새 비밀번호 확인",
        "submit": "비밀번호 바꾸기",
        "password_error": "비밀번호는 8자 이상 128자 이하로 입력해 주세요.",
        "confirmation_error": "두 비밀번호가 서로 달라요.",
        "done_title": "비밀번호를 바꿨어요",
        "done_body": "단지 앱을 열고 새 비밀번호로 로그인해 주세요.",
        "expired_title": "만료된 링크예요",
        "expired_body": (
            "링크는 1시간 동안 한 번만 쓸 수 있어요. 앱의 로그인 화면에서 새 링크를 받아 주세요."
        ),
    },
    "en": {
        "mail_subject": "Reset your Danji password",
        "mail_body": (
            "Open this link to choose a new password.\n\n{link}\n\n"
            "The link works once, for one hour.\n"
            "If you did not ask for it, ignore this e-mail. Your password stays the same.\n"
        ),
        "app_name": "Danji",
        "language_name": "English",
        "form_title": "Choose a new password",
        "form_body": "Changing it signs you out on every device.",
        "email": "E-mail",
        "password": "New password",
        "password_hint": "At least 8 characters.",
        "confirmation": "Repeat the new password",
        "submit": "Change password",
        "password_error": "Use 8 to 128 characters.",
        "confirmation_error": "The two passwords differ.",
        "done_title": "Password changed",
        "done_body": "Open the Danji app and sign in with your new password.",
        "expired_title": "This link has expired",
        "expired_body": (
            "A link works once, for one hour. Ask for a new one on the app's sign-in screen."
        ),
    },
}
