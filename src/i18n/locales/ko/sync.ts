import type { sync as en } from '../en/sync';

export const sync: typeof en = {
  status: { upToDate: '최신 상태', syncing: '동기화 중', offline: '오프라인' },
  offlineWithCount: '오프라인 · {{pendingCount}}건 대기',
  offlineBanner: '오프라인 · 저장된 주문을 보여드려요',
  pendingBanner_one: '오프라인 · 변경 1건은 연결되면 전송돼요',
  pendingBanner_other: '오프라인 · 변경 {{count}}건은 연결되면 전송돼요',
  storageBanner: '기기 저장 공간이 부족해 오프라인에서 바꾼 내용이 사라질 수 있어요.',
  alert: {
    commandWon: {
      title: '다른 기기에서도 바뀐 주문이에요',
      message: '이 기기의 변경이 더 최근이라 그대로 반영했어요. 주문 내용을 확인해 주세요.',
    },
    commandLost: {
      title: '변경이 반영되지 않았어요',
      message: '다른 기기에서 더 최근에 이 주문을 바꿨어요.',
    },
    refused: {
      title: '변경이 반영되지 않았어요',
      message: '다른 기기에서 주문이 바뀌어 지금은 할 수 없는 변경이에요.',
    },
    orderDeleted: '다른 기기에서 삭제된 주문이에요.',
    order: '주문',
    yourChange: '내 변경',
    currentState: '현재 상태',
    applyAgain: '다시 반영',
    keep: '그대로 두기',
    viewOrder: '주문 보기',
  },
};
