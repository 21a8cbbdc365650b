"""Reads what the words around a value say about it."""

from dataclasses import dataclass

from danji.order_drafts.patterns import Span, compile_keywords

CONTEXT_LENGTH = 40

# "23일 말고", "2시는 안 되고", "not Friday"
NEGATION_AFTER = compile_keywords(
    r"^\S{0,3} ?(?:말고|빼고|아니[라고구]|아니었|대신|안 ?[되돼될]|못 |어렵|힘들)"
)
NEGATION_BEFORE = compile_keywords(r"(?:\bnot|instead of|rather than)(?: on| at| the)? $")
# "아 잠시만요 30일", "sorry, make that Friday"
CORRECTION_BEFORE = compile_keywords(
    r"잠시만|잠깐만|아니(?!면)|아뇨|아차|정정|변경|바꿔|바꿀|수정|잘못|오타|그냥|(?:^|\s)[아앗]\b",
    r"actually|sorry|make (?:it|that)|chang|correction|\bwait|oops|\bmove|i meant",
)
CORRECTION_AFTER = compile_keywords(
    r"^[^.!?\n]{0,20}(?:변경|바꿔|바꿀|수정|정정|미[뤄룰]|당[겨길]|늦[춰출]|instead)"
)
# "5시로 할게요", "일요일 3시에 갈게요"
DECISION_AFTER = compile_keywords(
    r"^[^.!?\n]{0,12}(?:로 ?(?:할[게께]|하겠|해 ?주|부탁)|(?:갈|찾을|픽업 ?할)[게께])"
)
# "2시나 3시", "Friday or Saturday"
ALTERNATIVE_BEFORE = compile_keywords(r"(?:(?<!하)나|아니면|또는|혹은|안 ?되면|\bor) ?$")


@dataclass(frozen=True)
class Context:
    before: str = ""
    after: str = ""

    @property
    def is_negated(self) -> bool:
        return bool(NEGATION_AFTER.search(self.after) or NEGATION_BEFORE.search(self.before))

    @property
    def is_correction(self) -> bool:
        return bool(CORRECTION_BEFORE.search(self.before) or CORRECTION_AFTER.search(self.after))

    @property
    def is_decision(self) -> bool:
        return bool(DECISION_AFTER.search(self.after))

    @property
    def is_alternative(self) -> bool:
        return bool(ALTERNATIVE_BEFORE.search(self.before))


def get_context(text: str, span: Span) -> Context:
    start, end = span
    return Context(text[max(start - CONTEXT_LENGTH, 0) : start], text[end : end + CONTEXT_LENGTH])
