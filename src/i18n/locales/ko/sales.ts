import type { sales as en } from '../en/sales';

export const sales: typeof en = {
  title: '매출',
  summary: '일별·월별 매출, 인기 메뉴, 엑셀 받기',
  definition: '매출은 예약 확정, 준비 완료, 픽업 완료 주문을 픽업 날짜 기준으로 집계해요.',
  outdated: '새로 불러오지 못해 최신 수치가 아닐 수 있어요.',
  empty: { title: '이 기간에는 매출이 없어요' },
  period: {
    label: '기간',
    yearTitle: '{{year}}년',
    month: { label: '일별', previous: '이전 달', next: '다음 달' },
    year: { label: '월별', previous: '이전 해', next: '다음 해' },
  },
  orderCount_one: '{{count}}건',
  orderCount_other: '{{count}}건',
  figures: {
    revenue: '매출',
    averageOrder: '객단가',
    averageOrderDetail: '주문 1건 평균',
    noShowRate: '노쇼율',
    noShowDetail: '픽업 {{total}}건 중 {{part}}건',
    repeatRate: '재주문율',
    repeatDetail: '손님 {{total}}명 중 {{part}}명',
  },
  chart: {
    previous: '이전 막대',
    next: '다음 막대',
    upcoming: '옅은 막대는 앞으로 예약된 주문이에요.',
  },
  bestSellers: '인기 메뉴',
  quantitySold: '{{quantity}}개',
  channels: '주문 경로',
  source: { form: '주문서', chat: '채팅', manual: '직접 입력' },
  export: {
    open: '내보내기',
    title: '주문 내보내기',
    message: '픽업 날짜가 이 기간에 속하는 모든 주문을 엑셀 파일로 받아요.',
    from: '시작일',
    to: '종료일',
    submit: '내려받기',
  },
  exportAll: {
    title: '먼저 주문 내역을 보관하세요',
    message: '모든 주문을 엑셀 파일로 받아, 잘 열리는지 확인한 뒤 삭제해 주세요.',
    submit: '전체 주문 내보내기',
  },
};
