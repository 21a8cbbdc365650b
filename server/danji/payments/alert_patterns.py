"""The parts that bank alerts consist of. A group named `value` holds what a part states."""

WORD_START = r"(?<![가-힣A-Za-z])"
WORD_END = r"(?![가-힣A-Za-z])"
# Replaces a part that an earlier pattern has consumed.
CONSUMED = "\0"
NUMBER = r"(?:\d{1,3}(?:,\d{3}){1,4}|\d{1,12})(?![\d,]\d)"
NAME = r"(?P<value>[^\W\d_][\w*()]{0,29}(?: [A-Za-z]+){0,3}?)"
BANK_NAME = (
    r"(?:KB ?국민|KB ?스타뱅킹|KB|국민|신한 ?(?:SOL|쏠)?|우리 ?WON|우리|KEB ?하나|하나(?:원큐)?"
    r"|NH ?농협|NH ?(?:스마트|콕)|NH|농협|IBK ?기업|IBK|i-ONE|기업|SC ?제일|SC|씨티|수협|신협"
    r"|(?:MG ?)?새마을(?:금고)?|MG|우체국|(?:BNK ?)?(?:부산|경남)|대구|iM|광주|전북|제주|산업|BNK"
    r"|\w{1,7}(?=은행|뱅크)|카카오페이|카카오|네이버페이|토스|케이|K)"
    r"(?: ?(?:은행|뱅크|뱅킹|알림|bank))?"
)
CARD_ISSUER = r"(?:KB)?(?:국민|신한|삼성|현대|롯데|하나|우리|NH|농협|BC|비씨|KB)"
CHANNEL = r"(?:전자금융|타행|당행|스마트폰?|인터넷|모바일|오픈뱅킹|펌뱅킹|FBS|ATM|CMS)"

# "입금취소", "입금 부탁드립니다", "입금 확인"
REVERSAL_OR_REQUEST = (
    r"[입출]금 ?(?:취소|정정|예정|요청|실패|오류|부탁|바랍"
    r"|기한|계좌|대기|확인|해|하[세시겠]|할|드[려렸릴])"
    r"|요청(?:했|하였)|(?:송금|이체)을? ?(?:취소|실패)|\(광고\)"
)
# "사장님 입금했어요" is a chat message, unless the line began with "한도윤님이".
CUSTOMER_CLAIM = rf"^(?=[^{CONSUMED}]*입금했)"
# Money that no customer sent: interest, refunds, loans, card settlements and daily totals.
OTHER_INCOME = (
    rf"(?:예금|결산|입금|통장) ?이자|{WORD_START}이자{WORD_END}|캐시백|환불|환급|대출금|정산|합계"
    rf"|{WORD_START}{CARD_ISSUER}카드|카드 ?(?:매출|대금)"
)
# "한도윤님께 보냈어요"
RECIPIENT = r"님(?:께|에게|한테)(?!서| ?받)"
SENDER_LABEL = r"(?:입금자|입금인|보낸 ?(?:분|사람|이)|송금인|의뢰인|적요|내용)명?"
# "입금자: 한도윤", "한도윤님이", "from Nora Kim"
LABELLED_SENDER = rf"\(?{SENDER_LABEL}\)? ?[: ] ?{NAME}(?=$| ?[,/|]| 입금| 잔액| 금액)"
SENDER_IN_SENTENCE = (
    rf"{WORD_START}{NAME} ?님"
    rf"(?:이|께서|으로부터|(?= ?→)|에게서|(?:에게|한테|께)(?= ?받)){WORD_END}"
)
ENGLISH_SENDER = r"\bfrom (?P<value>[A-Za-z]+(?: (?!on\b|at\b|balance)[A-Za-z]+){0,3})"
# "01/11 14:20", "2027.01.11(월) 오후 2:20"
TIMESTAMP = (
    r"(?<![\d*-])(?:(?:20)?\d\d[./년-] ?)?(?P<month>\d\d?)[./월-] ?(?P<day>\d\d?)[일.]?"
    r"(?: ?\(.\))?[ ,]*(?P<period>오전|오후)? ?(?P<hour>\d\d?):(?P<minute>\d\d)(?::\d\d)?"
)
# A time or date alone, or a notification's age, does not identify an alert.
PARTIAL_TIMESTAMP = (
    r"(?:오전|오후)? ?(?<!\d)\d\d?:\d\d(?::\d\d)?|(?:20\d\d년 ?)?(?<!\d)\d\d?월 ?\d\d?일"
    r"|(?<!\d)\d\d?(?:분|시간|일) 전"
    rf"|{WORD_START}(?:지금|방금(?: 전)?|어제|오늘|[월화수목금토일]요일){WORD_END}"
)
BALANCE_LABEL = r"(?:출금 ?가능 ?(?:금?액)|(?:거래 ?후 ?|현재 ?)?잔[액고]|balance)"
BALANCE = rf"{BALANCE_LABEL}[ :은)]*(?:KRW ?|₩)?-?(?P<value>{NUMBER})?원?"
# "110-***-123456", "123456**789", "(1234)", and dates without a time
ACCOUNT_NUMBER = r"(?<![\d*])[\d*]+(?:[-/.][\d*]+)+|(?<![\d*])\d*\*+\d[\d*]*|\(\d{4}\)"
# The shop's own account: "→ 입출금통장", "생활통장", "김*주(1234)"
OWN_ACCOUNT = (
    rf"(?:→|->) ?(?:내 )?(?:\w+ )?\w*(?:통장|계좌|예금|(?={CONSUMED}))"
    rf"|{WORD_START}(?:내 )?\w*통장(?:으?로|에)?{WORD_END}"
    rf"|{WORD_START}[가-힣]\*+[가-힣]?(?: ?고객)?(?:님|(?={CONSUMED}))"
)
# The service that the customer paid through: "한도윤(카카오페이)", "토스 한도윤"
SENDER_SERVICE = (
    rf"(?<=[가-힣])\({BANK_NAME}\)|^(?:토스|카카오페이|네이버페이)[ _-](?=[가-힣]{{3}}$)"
)
# The customer's own note: "한도윤(1/23픽업)"
SENDER_NOTE = r"(?<=[가-힣])\(\d\d?[/.]\d[^()]{0,10}\)"
BANK = rf"{WORD_START}{BANK_NAME}{WORD_END}"
WITHDRAWAL = (
    rf"(?<!입)출금|{WORD_START}(?:지급|결제|자동이체|체크카드|withdraw)|승인(?:취소|완료)?{WORD_END}"
    rf"|(?<![^ ])-(?={NUMBER}원)"
)
DEPOSIT = (
    rf"(?:{WORD_START}{CHANNEL})?(?:이체)?입금"
    r"(?:액|금액|알림|완료|내역|안내| ?[되됐]\w*|하[였셨]\w*)?"
    rf"|받았\w*|들어왔\w*|\b(?:deposit(?:ed)?|received)\b|\+(?={NUMBER}원)"
)
# These state a deposit only together with a sender: "한도윤님이 … 보냈어요".
SENDING_VERB = r"보냈\w*|(?:송금|이체)(?:했|하였)\w*|입금했\w*|충전[되됐]\w*"
# "4만 5천원", "5만원", "4만5000원"
SPOKEN_AMOUNT = (
    r"(?<![\d,.])(?P<ten_thousands>\d{1,4})만 ?"
    r"(?:(?P<thousands>\d)천|(?P<units>\d,?\d{3}))? ?원[을이]?"
)
AMOUNT_WITH_UNIT = rf"(?<![\d,.])(?P<value>{NUMBER}) ?원[을이]?"
GROUPED_AMOUNT = r"(?<![\w,.])(?P<value>[1-9]\d{0,2}(?:,\d{3}){1,4})(?![\d,])"
# Digits right after a name, as in "한도윤 4821", belong to the depositor's memo.
PLAIN_AMOUNT = r"(?<![\w,.])(?<![가-힣] )(?P<value>[1-9]\d{2,7})(?![\w,])"
NOISE = (
    rf"{WORD_START}(?:{CHANNEL}|입출금(?:알림|내역)?"
    r"|(?:사업자|보통|저축|자유) ?(?:계좌|예금)|계좌(?:번호)?"
    r"|알림|안내|완료|금액|거래(?:일시|금액|구분|시간)?"
    r"|일시|구분|고객님?|이체|송금|내|KRW|원|님|you)"
    rf"(?:으?로|[에의])?{WORD_END}"
)
