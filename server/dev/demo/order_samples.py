"""Invented customers and letterings, each as (English, Korean)."""

SURNAMES = [
    ("Kim", "김"),
    ("Lee", "이"),
    ("Park", "박"),
    ("Choi", "최"),
    ("Jung", "정"),
    ("Han", "한"),
    ("Yoon", "윤"),
]

GIVEN_NAMES = [
    ("Seoyeon", "서연"),
    ("Doyun", "도윤"),
    ("Jiho", "지호"),
    ("Yuna", "유나"),
    ("Haeun", "하은"),
    ("Minjun", "민준"),
    ("Sua", "수아"),
    ("Jiwoo", "지우"),
    ("Chaewon", "채원"),
    ("Siwoo", "시우"),
    ("Daeun", "다은"),
    ("Yerin", "예린"),
    ("Hyunwoo", "현우"),
]

LETTERINGS = [
    ("Happy 60th, Mum ♥", "엄마 환갑 축하해요 ♥"),
    ("Thirty looks good\non you", "서른도\n잘 부탁해"),
    ("1,000 days of us", "우리 벌써 1000일♥"),
    ("Bravo, Dr. Lim!", "임박사님 축하해요!"),
    ("Happy first birthday 🐣", "첫 생일 축하해 🐣"),
    ("Best dad ever", "아빠가 최고야"),
    ("Welcome home!", "전역을 축하합니다"),
    ("Only flowers ahead 🌸", "꽃길만 걷자 🌸"),
    ("Happy retirement\nLove, all of us", "그동안 고생 많으셨어요\n사랑합니다"),
]

REQUESTS = [
    ("Less sweet, please.", "덜 달게 부탁드려요."),
    ("My sister will pick it up.", "픽업은 동생이 대신 갈 거예요."),
    ("It's an hour's drive, so please pack it well.", "차로 한 시간 이동해요. 포장 부탁드려요."),
]

NOTES = [
    ("Lavender base, white lettering.", "연보라 바탕에 흰색 글씨."),
    ("Add the number candles.", "숫자 초 챙겨 드리기."),
]

REJECT_REASON = ("We can't make a two-tier cake.", "2단 케이크는 제작이 어려워요.")
SURCHARGE_LABEL = ("Hand-drawn design", "그림 도안 추가")
