import type { alerts as en } from '../en/alerts';

export const alerts: typeof en = {
  title: '사장님 알림',
  description: '새 주문, 새 메시지, 확인이 필요한 일',
  newOrder: {
    label: '새 주문',
    description: '손님이 주문서를 보냈을 때',
    title: '{{subject}} 님의 새 주문',
    body: '눌러서 확인해 주세요.',
  },
  newMessage: {
    label: '새 메시지',
    description: '연결된 채널로 문의가 왔을 때',
    title: '{{subject}}',
    body: '메시지를 보냈어요.',
  },
  channelExpired: {
    label: '채널 연결 만료',
    description: '채널을 다시 연결해야 할 때',
    title: '{{subject}} 연결이 만료됐어요',
    body: '다시 연결해야 답장을 보낼 수 있어요.',
  },
  sendFailed: {
    label: '발송 실패',
    description: '자동 알림을 보내지 못했을 때',
    title: '{{subject}} 님께 알림을 보내지 못했어요',
    body: '주문에서 이유를 확인해 주세요.',
  },
  emailNote: '알림은 단지가 켜져 있을 때 울려요. 모든 기기에서 꺼져 있으면 이메일로 보내 드려요.',
  permission: {
    status: '꺼짐',
    title: '이 기기에서 알림이 꺼져 있어요',
    effect: '앱 안에서는 알림이 계속 보이지만 소리는 나지 않아요.',
    iosSteps: '설정 > 단지 > 알림에서 알림을 허용해 주세요.',
    androidSteps: '설정 > 애플리케이션 > 단지 > 알림에서 알림을 허용해 주세요.',
    openSettings: '기기 설정 열기',
  },
  androidChannel: { banner: '가게 알림', sound: '새 주문 소리' },
};
