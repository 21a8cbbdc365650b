"""Separates the wording of a lettering from what the customer says about it."""

import re

from danji.order_drafts.patterns import compile_keywords

# Longer text does not fit on a cake, and is not searched.
MAX_WORDING_LENGTH = 200
# An apostrophe inside a Latin word neither opens nor closes a quotation.
QUOTATION = re.compile(
    r"\"(?P<double>[^\"]{1,200})\"|[「『<\[](?P<bracketed>[^」』>\]]{1,200})[」』>\]]"
    r"|(?<![A-Za-z])'(?P<single>(?:[^']|(?<=[A-Za-z])'(?=[A-Za-z])){1,200})'(?![A-Za-z])"
)
# "…로 해주세요", "…라고 써주세요". "…로 부탁해" is informal, so it is part of the wording.
REQUEST = (
    r"(?:으로|로|이라고|라고|이렇게) ?"
    r"(?:(?:해|써|넣어|적어|새겨|바꿔|변경해|수정해) ?주"
    r"|부탁(?:드|해요|합|이)|할[게께]|바[꿀꾸]|변경|수정"
    r"|요\b)"
)
TRAILING_REQUEST = re.compile(rf" ?{REQUEST}.*$| (?:입니[다당]|이?요)\W*$")
# How the lettering should look.
STYLE = (
    r"색|컬러|핑크|화이트|블랙|필기체|글씨|폰트|크게|작게|가운데|중앙|[대소]문자|[한두세\d] ?줄"
    r"|colou?r|cursive|font|\bin (?:pink|blue|red|white|black|gold)"
)
# Words that belong to a description of the cake and hardly ever to a lettering.
CAKE_DETAIL = (
    r"문구|레터링|글씨|글자|폰트|필기체|[대소]문자|컬러"
    r"|색(?:상|으로|이요|깔)|[흰정란간홍늘라록크]색"
    r"|디자인|배경|바탕|그림|그려|사진|도안|보냉|포장|토퍼|(?:케이크|케익) ?(?:위|판|옆)|[상하]판"
    r"|(?<![가-힣])(?:숫자)?초[는도]? ?\d|[예이]쁘게 (?:해|부탁|만들)"
)
# "… / 글씨는 검정색", "… <- 대문자로요"
TRAILING_NOTE = re.compile(rf" ?(?:<-+|←|[/,*※+]| - )[^/,\n]*(?:{CAKE_DETAIL}).*$")
# "(분홍색으로)", "(하트 포함)"
STYLE_NOTE = compile_keywords(
    rf" ?\([^()]*(?:{STYLE}|으로|주세요|부탁|포함|[이게로]요|please)[^()]*\) ?"
)
# "(윗줄)", "둘째 줄은", "2줄 -", "(줄바꿈)", "line 2:"
LINE_MARKER = compile_keywords(
    r"[ ,/\n]*\(?"
    r"(?:(?:윗|아랫|첫|[첫둘셋]째|[첫두세] ?번째) ?줄(?:에는|[에은])?|줄 ?바꿈|줄 ?바꿔서"
    r"|[123] ?줄(?= ?[-:)])|line [123])\)? ?[-:]? ?"
)

# Words that mark a polite sentence as a lettering instead of a remark to the shop.
GREETING = compile_keywords(
    r"축하|사랑|고마|고맙|감사|생[일신]|최고|힘내|건강"
    r"|행복|수고|고생|응원|환영|미안|결혼|꽃길|[a-z]"
)
NO_LETTERING = compile_keywords(
    r"(?:없[음어습다이].{0,12}|무|x|ㄴㄴ|[-.]+|생략|필요 ?없.*|안 ?(?:함|해요|할게요|넣.*))\W*",
    r"(?:no|none|nothing|n/?a|tbd)(?:,? (?:thanks|thank you|please|needed|lettering|text))?\W*",
)
# The answer defers the wording, refers to it elsewhere, or asks about it.
NOT_WORDING = compile_keywords(
    CAKE_DETAIL,
    r"^(?:아직(?!도)|미정|고민 ?[중해좀]|못 ?정|생각 ?(?:중|해))"
    r"|상의|(?:[보볼]|보낼|정할)게요|(?:나중에|추후|이따|따로).*(?:게요|전달|니다|예정)",
    r"(?:말씀|알려|보내) ?드[릴리]|추천|알아서|아무거나|빼 ?주",
    r"(?:이미지|시안|지난 ?번|저번|위)\S{0,2} ?(?:참고|처럼|대로|똑같|같[이게]|동일|속|있는)",
    r"몇 ?글?자|되나요|되죠|가능(?:한가|할까|하나|해요)|있나요|하나요",
    r"not sure|let you know|(?:same as|like|see) (?:in )?the (?:photo|picture)",
)


def read_quotation(quotation: re.Match[str]) -> str:
    return (quotation["double"] or quotation["bracketed"] or quotation["single"]).strip()


def extract_wording(text: str) -> str | None:
    """Return unquoted `text` without notes and requests, or None if it gives no wording."""
    if len(text) > MAX_WORDING_LENGTH:
        return None
    text = STYLE_NOTE.sub("", LINE_MARKER.sub("\n", text))
    text = TRAILING_REQUEST.sub("", TRAILING_NOTE.sub("", text)).strip()
    if NO_LETTERING.fullmatch(text) or NOT_WORDING.search(text):
        return None
    return text or None
