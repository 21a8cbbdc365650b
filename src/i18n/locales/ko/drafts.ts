import type { drafts as en } from '../en/drafts';

export const drafts: typeof en = {
  found: '주문 내용을 찾았어요',
  review: '내용 보기',
  paste: {
    title: '채팅 내용으로 채우기',
    summary: '손님 메시지를 붙여 넣기만 하면 돼요.',
    field: '손님 메시지',
    example: '성함: 윤수아\n010-0000-0000\n토요일 3시 반, 딸기 케이크',
    submit: '채우기',
    nothingFound: '주문 내용을 찾지 못했어요. 직접 입력해 주세요.',
  },
  leftEmpty: '{{field}} 칸은 비워 뒀어요. {{reason}}',
  fields: {
    customerName: '이름',
    phone: '전화번호',
    pickupDate: '픽업 날짜',
    pickupTime: '픽업 시간',
    lettering: '레터링',
  },
  reasons: {
    severalValues: '메시지에 두 가지 이상 적혀 있어요.',
    invalidValue: '잘못 적힌 것 같아요.',
    weekdayMismatch: '날짜와 요일이 맞지 않아요.',
    afterMidnight: '자정 직후에 보낸 메시지라 ‘내일’이 그날일 수도 있어요.',
    ambiguousWeek: '어느 주인지 확실하지 않아요.',
    pastDate: '이미 지난 날짜예요.',
    timeRange: '시간이 범위로 적혀 있어요.',
    morningOrEvening: '오전인지 오후인지 확실하지 않아요.',
  },
};
