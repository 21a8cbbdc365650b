"""Patterns of personal names, and of the common words that those patterns also match."""

from danji.order_drafts.patterns import compile_keywords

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
    "휘흠희늘양든솜헌곤권언전천탁]"
)
LATIN_WORD = r"[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ'-]*"
CAPITALIZED_WORD = r"(?!I\b)[A-Z][A-Za-zÀ-ÿ'-]+"

# An answer that gives no name: "미정", "입금자와 동일".
PLACEHOLDER = compile_keywords(
    r"^(?:미정|없|동일|나중|추후|모르|아직|입금|위와|비밀|none$|same\b|tbd$)"
)
COMMON_WORD = compile_keywords(
    r"^(?:주문|예약|연락|전화|문의|이름|성함|문구|선물|기념|오늘|오후|오전|도시락|제가|저희|남편)",
    r"^(?:어머|여자|남자|금요|한글|영어|어떻|정말|지금|선생|사장|부모|동생|그대로|공일|이번)",
    r"^(?:하나|정도|이상|조금|기본|하트|우리|이미지|한국[어인]?|[대소]문자|강아지|고양이|임산부)$",
    r"^(?:고구마|한라봉|오레오|오미자|복분자|유자청|장미|민트|[연진](?:보라|하늘|초록|연두))$",
    r"^(?:Phone|Number|Mobile|Contact|Call|Text|Tel|My|Thanks?|Hi|Hello|Pick|Sorry|Please)\b",
    r"^(?:Korean|American|Canadian|Australian|British|French|German|Japanese|Chinese|Indian)$",
    r"^(?:Jan|January|February|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|Christmas)$",
)
