"""Reads one line of a pasted form as a label and its answer."""

import re
from dataclasses import dataclass

from danji.order_drafts.labels import Topic, classify_label
from danji.order_drafts.patterns import PARENTHETICAL, compile_keywords

# "1.", "2)", "3️⃣", "(4)", "⑤", "ㅇ ", "Q.", and the "1 " of "1 한도윤"
LIST_MARKER = (
    r"\d{1,2}(?:\.(?!\d)|\))|\d\ufe0f?\u20e3|[(\[]\d[)\]]|[①-⑳❶-❿]|[ㅇㅁ] |ㆍ|[QA]\d?\."
    r"|\d (?![시월일호개분살])(?=[가-힣]|01)"
    # "3.1/31" is item 3, while "1.16" is a date.
    r"|\d\.(?=\d\d?/\d\d?(?![\d/])|\d\d?[월호]|01\d-?\d{3})"
)
BULLET = re.compile(rf"^(?:{LIST_MARKER}|[^\w\[【<《(\"'])*")
# The shop's sample answer: "(예: 홍길동)", "ex) 5월 5일".
EXAMPLE = compile_keywords(
    r"\((?:예시?|ex|e\.g)[ .:][^()]*\)",
    r"(?<!\w)\(?(?:예시?|ex) ?[).:].*?(?= : | ?-?> | ?→|$)",
)

# A label that is spaced out for alignment: "성 함", "연 락 처".
SPACED_LABEL = re.compile(
    r"^(?:[가-힣] ){1,3}[가-힣](?![가-힣])(?= ?:)|^(?:이 름|성 함|전 화|문 구)\b"
)

# The nouns of common labels, and the words that may accompany them.
FIELD_WORD = (
    r"(?:성함|성명|이름|연락처|전화|휴대폰|핸드폰|번호|픽업|수령|날짜|일시|일자|시간|요일"
    r"|레터링|문구|사이즈|맛|시트|색상|배경색|바탕색|디자인|요청|기타|수량|주문자|예약자|입금자"
    r"|\b(?:name|phone|number|pick ?up|date|time|lettering|message|text|size|flavou?r)\b)"
)
QUALIFIER = (
    r"(?:고객|희망|예약|케이크|사항|내용|원하시는|들어갈|연락 가능한|어떤|언제|[명일와과및에]|and)"
)
# A label that consists only of known words needs no separator: "픽업 희망 날짜".
KNOWN_LABEL = (
    rf"(?:{QUALIFIER} ?){{0,3}}{FIELD_WORD}"
    rf"(?:[ /,&]{{0,3}}(?:{FIELD_WORD}|{QUALIFIER}|{PARENTHETICAL.pattern})){{0,7}}"
)
# What makes a known label a prompt: "…을 적어주세요", "…이 어떻게 되세요?", "…는요?"
PROMPT_ENDING = (
    r"(?:[을를은는이가]? ?(?:(?:적어|남겨|알려|작성해|기재해|입력해) ?주세요|어떻게 되\S+요"
    r"|(?:언제|무엇)인가요|하시나요|\S+드릴까요)[.!?~]*|[은는]요?\?)"
)
# Any short phrase, except that "To: 엄마" and "From: 민호" are lines of a lettering.
FREE_LABEL = r"(?!(?i:to|from|dear|p\.?s)\b)[^\W\d_](?:[^\W\d_ㅣ]|[ /,&·+.]|\([^()]{0,60}\)){0,29}?"
EMOJI = r"[\u2190-\u2bff\ufe0f\U0001f000-\U0001faff]"
SEPARATOR = r"(?:[:=;|ㅣ│→▶►▷➡👉⇒>_~)-]\ufe0f?)"

COLON_LINE = re.compile(rf"(?P<label>{FREE_LABEL})[^\w:]{{0,4}}: ?(?P<answer>.*)")
LABELLED_LINES = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in [
        # "픽업 날짜/시간" on a line of its own
        rf"(?P<label>{KNOWN_LABEL})[^\w(]*(?P<answer>)",
        # "성함을 적어주세요 : 한도윤"
        rf"(?P<label>{KNOWN_LABEL}){PROMPT_ENDING} ?(?:{PARENTHETICAL.pattern})?"
        r"[ :>-]*(?P<answer>.*)",
        # "[성함] 한도윤", "(성함) 한도윤"
        r"[\[【<《](?P<label>[^\]】>》]{1,40})[\]】>》] ?[:-]? ?(?P<answer>.*)",
        rf"\((?P<label>{KNOWN_LABEL})\) ?:? ?(?P<answer>.*)",
        # "찾으시는 날 : 1.16", "찾으시는 날 - 1.16", "이름 / 한도윤"
        COLON_LINE.pattern,
        # "문구 *10자 이내* : 사랑해", "사이즈 [1호, 2호]: 2호"
        rf"(?P<label>{FREE_LABEL}) ?[*※\[<][^:]{{1,40}}(?<!\d): ?(?P<answer>.*)",
        rf"(?P<label>{FREE_LABEL}) ?{SEPARATOR}+ ?(?P<answer>.*)",
        rf"(?P<label>{KNOWN_LABEL}) ?[/.] ?(?P<answer>.+)",
        # "성함🩷 한도윤"
        rf"(?P<label>{KNOWN_LABEL}) ?{EMOJI}+ ?(?P<answer>.+)",
        # "What should the cake say? Mabrouk!"
        r"what (?:should|would|do)[\w ]{0,30}? (?P<label>say|write)[\w ]{0,20}\?:? ?(?P<answer>.*)",
    ]
]
# "문구 오늘도 고생했어", "5 문구 힘내". "레터링 케이크 1호" names an item instead.
UNSEPARATED_LINE = re.compile(rf"(?:\d )?(?!레터링 ?케)(?P<label>{KNOWN_LABEL}) (?P<answer>.+)")
# Such a line is a sentence if it makes a request or goes on to another field.
NOT_A_BARE_ANSWER = compile_keywords(
    r"^(?:위치|변경|수정|추가|크기)|주세요|[할갈을][게께]|부탁드|[나까가어]요|죠|하려|싶",
    rf"[ ,/#]{FIELD_WORD}[은는]? ",
)
# The start of another "label: answer" pair on the same line.
INLINE_LABEL = compile_keywords(
    rf"(?<=[ ,/|])(?:[①-⑳]|\d[.)] ?|{EMOJI}{{1,2}} ?)?{FIELD_WORD}"
    rf"(?: ?(?:{FIELD_WORD}|[명일])){{0,2}} ?:",
    rf"(?<= )[#\[【]{FIELD_WORD}",
)
# Text before a separator is a sentence, not a label, if it has a verb ending or many words.
SENTENCE_WORD = re.compile(r"[해세에예게나까어아구고]요|니다|\b(?:is|are|I|my|for)\b")
MAX_LABEL_WORD_COUNT = 6


@dataclass(frozen=True)
class FormLine:
    label: str
    topics: frozenset[Topic]
    answer: str


def split_inline_labels(line: str) -> list[str]:
    """Split "성함: A / 연락처: B" into its pairs."""
    first_colon = line.find(":")
    starts = [
        match.start()
        for match in INLINE_LABEL.finditer(line)
        # "문구: 시간: 멈춰라" has one answer.
        if match.start() > first_colon and not line[: match.start()].endswith(": ")
    ]
    if not starts:
        return [line]
    bounds = zip([0, *starts], [*starts, len(line)], strict=True)
    return [line[start:end].rstrip(" ,/|") for start, end in bounds]


def parse_form_line(line: str) -> FormLine | None:
    line = SPACED_LABEL.sub(lambda match: match[0].replace(" ", ""), BULLET.sub("", line))
    for pattern in LABELLED_LINES:
        match = pattern.fullmatch(line)
        if match and not is_sentence(match["label"]) and (topics := classify_label(match["label"])):
            return FormLine(match["label"], topics, match["answer"])
    match = UNSEPARATED_LINE.fullmatch(line)
    if match and is_bare_answer(match) and (topics := classify_label(match["label"])):
        return FormLine(match["label"], topics, match["answer"])
    if (match := COLON_LINE.fullmatch(line)) and not is_sentence(match["label"]):
        return FormLine(match["label"], frozenset({Topic.PRODUCT}), match["answer"])
    return None


def is_sentence(label: str) -> bool:
    label = PARENTHETICAL.sub("", label)
    word_count = len(re.findall(r"\w+", label))
    return bool(SENTENCE_WORD.search(label)) or word_count > MAX_LABEL_WORD_COUNT


def is_bare_answer(match: re.Match[str]) -> bool:
    # English labels always have a separator.
    return not (match["label"].isascii() or NOT_A_BARE_ANSWER.search(match["answer"]))
