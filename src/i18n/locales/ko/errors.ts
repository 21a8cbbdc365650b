import type { errors as en } from '../en/errors';

export const errors: typeof en = {
  unknown: '문제가 생겼어요. 다시 시도해 주세요.',
  network_error: '서버에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  not_found: '삭제되었거나 찾을 수 없어요.',
  rate_limited: '시도가 너무 많아요. 잠시 후 다시 시도해 주세요.',

  required: '필수 항목이에요.',
  invalid: '입력한 내용을 확인해 주세요.',
  too_long: '글자 수가 너무 많아요.',
  too_short: '글자 수가 너무 적어요.',
  out_of_range: '입력할 수 있는 범위를 벗어났어요.',
  invalid_email: '올바른 이메일 주소를 입력해 주세요.',
  invalid_phone: '올바른 전화번호를 입력해 주세요.',
  invalid_mobile_phone: '휴대폰 번호를 010-1234-5678처럼 입력해 주세요.',
  invalid_characters: '저장할 수 없는 문자가 들어 있어요.',
  invalid_count: '항목이 너무 적거나 많아요.',
  invalid_fields: '표시된 항목을 확인해 주세요.',
  invalid_time: '시간을 선택해 주세요.',
  close_before_open: '마감 시간은 시작 시간보다 늦어야 해요.',
  invalid_slug: '영문, 숫자, 하이픈(-)으로 3~40자를 입력해 주세요.',
  slug_taken: '다른 가게가 쓰고 있는 주소예요.',
  email_taken: '이미 가입된 이메일이에요.',
  invalid_credentials: '이메일 또는 비밀번호가 맞지 않아요.',
  password_too_short: '8자 이상 입력해 주세요.',
};
