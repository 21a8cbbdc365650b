"""Finds the orderer's name, never that of the payer or the recipient."""

import re
from collections.abc import Iterator

from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import HINT, OTHER_PERSON, Topic, compile_keywords
from danji.order_drafts.mentions import Mention, build_mention, choose_finding
from danji.order_drafts.phones import PHONE
from danji.order_drafts.sections import Section

SURNAME = (
    "(?:남궁|독고|선우|황보|제갈|사공|서문|[김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하"
    "곽성차주우구민진나지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예"
    "경봉사부가복태목형피두감음빈동온호범좌팽승간상시갈단견당계])"
)
# Common in given names. A word without a cue such as "이름은" must consist of these.
GIVEN_NAME_SYLLABLE = (
    "[가강건결겸경관광교구국규균근금기길나난남다단담대덕도동두라란람랑래려련령로록론루룡리린림름명모무문미민"
    "배백범별병보복봄봉비빈빛산상새샘서석선설섭성세소솔송수숙순슬승시식신실아안애엘여연열엽영예오옥온완용우욱"
    "운웅원유윤율은을의이익인일임자재정제조종주준중지진찬창채철청초춘충태택표필하학한해향혁현형혜호홍화환효후훈"
    "휘흠희늘]"
)
NAME_START = r"(?<![가-힣A-Za-z])"
NAME_ENDING = (
    r"(?=(?: ?(?:입니[다당]|이에[요여]|이예요|예[요여]|이[고구]요?|이라고|인데요?|이요|으로|님|씨)"
    r"|(?<=[가-힣]{3})(?:에요|[고구]요?|라고|요|로))?(?![가-힣]))"
)
CUED_NAME = rf"(?P<name>{SURNAME}[가-힣]{{1,3}}?){NAME_ENDING}"
UNCUED_NAME = rf"(?P<name>{SURNAME}{GIVEN_NAME_SYLLABLE}{{2}})"
LATIN_NAME = r"(?P<name>[A-Z][a-zÀ-ÿ'-]+(?: [A-Z][A-Za-zÀ-ÿ'-]+){0,2})"
CLAUSE_START = r"(?:^|(?<=[.!?,/~)] )|(?<=[,/])|(?<=[요다] )|(?<=저는 )|(?<=저 ))"

SENTENCE_PATTERNS = [
    re.compile(pattern)
    for pattern in [
        rf"(?:(?:주문자|예약자)(?:명| ?성함| ?이름)?|이름|성함|성명)[은는이]? ?[:-]? ?{CUED_NAME}",
        rf"{NAME_START}(?P<name>{SURNAME}[가-힣]{{1,3}}) (?:이름|명의)으?로",
        rf"{NAME_START}{UNCUED_NAME}으?로 (?:예약|주문)",
        rf"{CLAUSE_START}{UNCUED_NAME} ?"
        r"(?:입니[다당]|이에요|예요|이?라고 합|인데요|이?[고구]요?\b)",
        rf"{NAME_START}{UNCUED_NAME}{NAME_ENDING}[가-힣]{{0,3}}[ ,/(]{{0,3}}(?:{PHONE.pattern})",
        rf"(?:{PHONE.pattern})[ ,/)]{{1,3}}{UNCUED_NAME}{NAME_ENDING}",
        rf"^(?P<name>{SURNAME}{GIVEN_NAME_SYLLABLE})[ ,/(]{{1,3}}(?:{PHONE.pattern})",
        rf"(?:^|/ ?){UNCUED_NAME}(?: ?/|$)",
        rf"(?i:name is|name's|name:|I'm|I am|this is|under(?: the name)?(?: of)?) {LATIN_NAME}",
        rf"(?:이름|성함)은? {LATIN_NAME}",
        rf"(?:^|(?<=[.!?,/] )){LATIN_NAME}[ ,/(]{{1,3}}(?:{PHONE.pattern})",
    ]
]
LABELLED_NAME = re.compile(
    rf"(?P<name>[가-힣] [가-힣](?: ?[가-힣])?|[가-힣]{{2,6}}?){NAME_ENDING}"
    r"|(?P<latin_name>[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ'.-]+(?: [A-Za-zÀ-ÿ'.-]+){0,3})"
)
NOT_A_NAME = compile_keywords(
    r"^(?:주문|예약|연락|전화|문의|이름|성함|문구|선물|기념|오늘|오후|오전|하나|도시|미정"
    r"|없|동일|나중|추후"
    r"|모르|아직|제가|저희|남편|어머|여자|남자|이미지|소문자|대문자|한라봉|기본|하트|정도"
    r"|이상|이번|고구마"
    r"|금요|한글|영어|한국어|어떻|정말|조금|지금|우리|강아지|고양이|선생|사장|부모|동생"
    r"|그대로|공일)"
    r"|^(?:Phone|Number|Mobile|Contact|Call|Text|Tel|My|Thanks?|Hi|Hello|Korean|none|same|tbd)\b"
)
OTHER_PERSON_BEFORE = compile_keywords(
    rf"(?:{OTHER_PERSON}|친구|동생|남편|아내|와이프|언니|오빠|엄마|아빠|어머니|아버지|아이"
    r"|아기|딸|아들"
    r"|강아지|\b(?:her|his|their|friend|wife|husband|son|daughter|mom|mum|sister|brother)\b)"
    r"(?:(?!제 |저는|주문자|예약자|\bmy )[^.!?,\n]){0,12}$"
)
OTHER_PERSON_AFTER = re.compile(
    r"^ ?(?:이름|명의)?으?로 (?:입금|송금|이체|보낼|보냈)|^\S{0,2} ?(?:써|넣어|적어)"
)


def find_name(sections: list[Section]) -> Finding[str]:
    mentions: list[Mention[str]] = []
    for section in sections:
        if section.is_about(Topic.NAME):
            mentions.extend(list_labelled_names(section.text))
        elif section.is_about(Topic.UNLABELLED, Topic.PHONE):
            mentions.extend(list_sentence_names(section.text))
    return choose_finding(mentions)


def list_labelled_names(text: str) -> Iterator[Mention[str]]:
    answer = HINT.sub("", PHONE.sub("/", text)).lstrip(" /,\"'")
    if match := LABELLED_NAME.match(answer):
        name = match["latin_name"] or match["name"].replace(" ", "")
        if not NOT_A_NAME.match(name):
            yield Mention(Finding(name.rstrip(" .-")), is_labelled=True, before="", after="")


def list_sentence_names(text: str) -> list[Mention[str]]:
    matches = [match for pattern in SENTENCE_PATTERNS for match in pattern.finditer(text)]
    mentions = [
        build_mention(Finding(match["name"]), text, match.span("name"), is_labelled=False)
        for match in sorted(matches, key=lambda match: match.start("name"))
        if not NOT_A_NAME.match(match["name"])
    ]
    return [
        mention
        for mention in mentions
        if not (
            OTHER_PERSON_BEFORE.search(mention.before) or OTHER_PERSON_AFTER.search(mention.after)
        )
    ]
