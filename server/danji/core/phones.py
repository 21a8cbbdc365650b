import re

import phonenumbers

KOREA_COUNTRY_CODE = 82
# libphonenumber also accepts 010 numbers of 10 digits, which carriers no longer route.
MOBILE_NUMBER = re.compile(r"\+82(10\d{8}|1[16789]\d{7,8})")


def parse_korean_phone(text: str) -> str | None:
    """Return the E.164 form of a Korean number of any type, or None if `text` is not one."""
    try:
        number = phonenumbers.parse(text, "KR")
    except phonenumbers.NumberParseException:
        return None
    if number.country_code != KOREA_COUNTRY_CODE or not phonenumbers.is_valid_number(number):
        return None
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if phone.startswith("+8210") and not MOBILE_NUMBER.fullmatch(phone):
        return None
    return phone


def parse_mobile_phone(text: str) -> str | None:
    """Return the E.164 form of a Korean mobile number, or None if `text` is not one."""
    phone = parse_korean_phone(text)
    return phone if phone and MOBILE_NUMBER.fullmatch(phone) else None


def format_phone(phone: str) -> str:
    """Format an E.164 number as it is written in Korea, such as 010-5550-0142."""
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
