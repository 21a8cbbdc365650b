"""Tells the orderer's name and phone from those of a payer, a recipient or a relative."""

from danji.order_drafts.context import Context
from danji.order_drafts.name_patterns import GIVEN_NAME_SYLLABLE, SURNAME
from danji.order_drafts.patterns import PICKUP_VERB, compile_keywords

RELATIVE = (
    r"(?:친구|여친|남친|동생|남편|신랑|아내|와이프|언니|오빠|누나|엄마|아빠|어머[니님]|아버[지님]"
    r"|할머니|할아버지|아이|아기|딸|아들|조카|동료|직원|선생님|강아지|고양이|회사|가게|팀)분?"
)
ENGLISH_RELATIVE = r"(?:friend|wife|husband|partner|son|daughter|mom|mum|dad|sister|brother)"
OTHER_PERSON = "|".join(
    [
        # "입금자명은", "받는 분은", "현금영수증은"
        r"(?:입금|송금)(?:자|명|은|인)|(?:받는|받으실|받을) ?(?:분|사람)|수령[인자]|픽업[인자]",
        r"대리(?:인| ?수령| ?픽업)|주인공|영수증|payer|recipient|receiver|receipt",
        # "친구 이름은", "동생 송민아", "남편이 찾으러"
        rf"{RELATIVE}의? ?"
        rf"(?:이름|성함|번호|연락처|전화|폰|{SURNAME}{GIVEN_NAME_SYLLABLE}{{2}}\b|$)",
        rf"{RELATIVE}[가이] (?:대신 ?)?{PICKUP_VERB}",
        rf"\b(?:her|his|their|{ENGLISH_RELATIVE}'s) (?:name|number|phone)",
        rf"{ENGLISH_RELATIVE}(?: \w+)? (?:will|is going to) (?:pick|collect|come)",
    ]
)
ORDERER = r"제 ?(?:이름|번호|연락처|폰)|저는|\b저 |주문자|예약자|\bmy (?:name|number|phone)|\bI'm"
# Another person stays the subject until the orderer is named again.
OTHER_PERSON_BEFORE = compile_keywords(rf"(?:{OTHER_PERSON})(?:(?!{ORDERER}).)*$")
# "김영숙 이름으로 입금할게요", "서연이라고 써주세요"
OTHER_PERSON_AFTER = compile_keywords(
    r"^ ?(?:이름|명의)?으?로 (?:입금|송금|이체|보낼|보냈)", r"^\S{0,3} ?(?:써|넣어|적어)"
)


def is_about_other_person(context: Context) -> bool:
    return bool(
        OTHER_PERSON_BEFORE.search(context.before) or OTHER_PERSON_AFTER.search(context.after)
    )
