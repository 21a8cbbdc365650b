import type { prepList as en } from '../en/prepList';

export const prepList: typeof en = {
  view: '대시보드 보기',
  pickups: '픽업',
  title: '제작 목록',
  range: '제작 기간',
  dayCount_one: '{{count}}일치',
  dayCount_other: '{{count}}일치',
  quantities: '메뉴별 수량',
  includesUnconfirmed_one: '아직 확정하지 않은 주문 {{count}}건이 포함돼 있어요.',
  includesUnconfirmed_other: '아직 확정하지 않은 주문 {{count}}건이 포함돼 있어요.',
  noOptions: '옵션 없음',
  remaining: '{{remainingQuantity}}개 남음',
  allReady: '제작 완료',
  openOrder: '{{title}} 주문 열기',
  markReady: '준비 완료 처리: {{title}}',
  print: '인쇄',
  prepSheet: '제작 목록 (A4)',
  boxLabels: '상자 라벨',
  empty: {
    title: '만들 주문이 없어요',
    message: '다른 날짜를 고르거나 기간을 늘려 보세요.',
  },
};
