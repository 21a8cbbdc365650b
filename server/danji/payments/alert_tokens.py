"""Recognizes the parts of one line of a Korean bank alert, in whatever order they come."""

import re
from dataclasses import dataclass
from enum import Enum, auto


class TokenKind(Enum):
    TIMESTAMP = auto()
    BALANCE = auto()
    BANK = auto()
    DEPOSIT = auto()
    WITHDRAWAL = auto()
    # Words that make the text a reversal, a request or someone's promise instead of a deposit.
    NOT_A_PAYMENT = auto()
    AMOUNT = auto()
    NAME = auto()
    # Text that no pattern recognizes. In most layouts this is the depositor's name.
    OTHER = auto()
    IGNORED = auto()


@dataclass(frozen=True)
class Token:
    kind: TokenKind
    value: str


START = r"(?<![가-힣A-Za-z])"
END = r"(?![가-힣A-Za-z])"
NUMBER = r"(?:\d{1,3}(?:,\d{3}){1,4}|\d{1,12})(?![\d,]\d)"
BANK_NAME = (
    r"(?:KB ?국민|KB ?스타뱅킹|KB|국민|신한 ?(?:SOL|쏠)?|우리(?:WON)?|KEB ?하나"
    r"|하나(?:원큐)?|NH ?농협"
    r"|NH|농협|IBK ?기업|IBK|기업|SC ?제일|SC|씨티|수협|신협|새마을금고|MG|우체국|부산|대구|iM"
    r"|경남|광주|전북|제주|산업|BNK|카카오페이|카카오|네이버페이|토스|케이|K)(?: ?(?:은행|뱅크))?"
)
NOISE_WORD = (
    r"입출금(?:통장|알림|내역)?|(?:내|사업자|보통|저축|자유) ?(?:통장|계좌|예금)"
    r"|계좌(?:번호)?|통장|알림"
    r"|안내|완료|금액|거래(?:일시|금액|구분)?|일시|구분|고객님|스마트폰?|모바일|인터넷|전자금융|타행|당행"
    r"|오픈뱅킹|펌뱅킹|이체|송금|CMS|ATM|FBS|KRW|원|님"
)
NAME = r"(?P<value>[^\W\d_][\w*()]{0,29}(?: [A-Za-z]+){0,3}?)"

# Each pattern consumes its text, so the order matters.
TOKEN_PATTERNS = [
    (kind, re.compile(pattern, re.IGNORECASE))
    for kind, pattern in [
        (
            TokenKind.NOT_A_PAYMENT,
            r"[입출]금 ?(?:취소|정정|예정|요청|실패|오류|부탁|바랍|기한|계좌|대기"
            r"|해|하[세시겠]|할|했|드[려렸릴])"
            rf"|(?:예금|결산|입금) ?이자|{START}이자{END}|캐시백|\(광고\)|요청(?:했|하였)",
        ),
        (TokenKind.WITHDRAWAL, r"님(?:께(?!서)|에게(?!서)|한테(?!서))"),
        (TokenKind.NAME, rf"(?:입금자|보낸 ?(?:분|사람|이)|송금인|적요|내용)명? ?[: ] ?{NAME}$"),
        (TokenKind.NAME, rf"{START}{NAME} ?님(?:이|께서|으로부터|에게서){END}"),
        (
            TokenKind.TIMESTAMP,
            r"(?<![\d*-])(?:(?:20)?\d\d[./년-] ?)?(?P<month>\d\d?)[./월-] ?(?P<day>\d\d?)[일.]?"
            r"(?: ?\(.\))?[ ,]*(?P<period>오전|오후)? ?(?P<hour>\d\d?):(?P<minute>\d\d)(?::\d\d)?",
        ),
        (TokenKind.IGNORED, r"(?:오전|오후)? ?(?<!\d)\d\d?:\d\d(?::\d\d)?|(?<!\d)\d\d?월 ?\d\d?일"),
        (
            TokenKind.BALANCE,
            r"(?:출금 ?가능 ?(?:금?액)|(?:거래 ?후 ?|현재 ?)?잔[액고])"
            rf"[ :은]*-?(?P<value>{NUMBER})?원?",
        ),
        # Account numbers, dates without a time, and the account holder's masked name.
        (TokenKind.IGNORED, r"(?<![\d*])[\d*]+(?:[-/.][\d*]+)+|(?<![\d*])\d*\*+\d[\d*]*|\(\d{4}\)"),
        (TokenKind.IGNORED, rf"{START}[가-힣]\*+[가-힣]?(?:님|(?=\0))"),
        (TokenKind.BANK, rf"{START}{BANK_NAME}{END}"),
        (TokenKind.WITHDRAWAL, rf"(?<!입)출금|{START}(?:지급|결제|승인|자동이체|체크카드)"),
        (
            TokenKind.DEPOSIT,
            rf"(?:{START}(?:전자금융|타행|당행|스마트폰?|인터넷|모바일|FBS|ATM|CMS))?입금"
            r"(?:액|금액|알림|완료| ?[되됐]\w*)?|받았\w*|들어왔\w*",
        ),
        (TokenKind.IGNORED, r"보냈\w*|(?:송금|이체)(?:했|하였)\w*"),
        (TokenKind.AMOUNT, rf"(?<![\d,.])(?P<value>{NUMBER}) ?원[을이]?"),
        (TokenKind.AMOUNT, r"(?<![\w,.])(?P<value>[1-9]\d{0,2}(?:,\d{3}){1,4})(?![\d,])"),
        (TokenKind.AMOUNT, r"(?<![\w,.])(?P<value>[1-9]\d{2,7})(?![\w,])"),
        (TokenKind.IGNORED, rf"{START}(?:{NOISE_WORD})(?:으?로|에)?{END}"),
    ]
]
OTHER_TEXT = re.compile(r"(?:\(주\))?\d*[^\W\d_][\w*]*(?:\([\w ]*\)?\w*)?(?: [^\W\d_][\w*]*)*")


def list_tokens(line: str) -> list[Token]:
    tokens = []
    for kind, pattern in TOKEN_PATTERNS:
        tokens += [Token(kind, read_value(kind, match)) for match in pattern.finditer(line)]
        line = pattern.sub("\0", line)
    tokens += [Token(TokenKind.OTHER, text) for text in OTHER_TEXT.findall(line)]
    return [token for token in tokens if token.kind is not TokenKind.IGNORED]


def read_value(kind: TokenKind, match: re.Match[str]) -> str:
    if kind is TokenKind.TIMESTAMP:
        hour = int(match["hour"])
        if match["period"]:
            hour = hour % 12 + (12 if match["period"] == "오후" else 0)
        return f"{int(match['month']):02}-{int(match['day']):02} {hour:02}:{match['minute']}"
    return (match.groupdict().get("value") or "").replace(",", "")
