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
};
