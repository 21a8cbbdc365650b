import type { channels as en } from '../en/channels';

export const channels: typeof en = {
  paneTitle: '채널 연결',
  state: {
    connected: '연결됨',
    awaitingWebhook: '설정 중',
    expired: '만료됨',
    disconnected: '연결 안 됨',
  },
  summary: {
    connected: '아직 받은 메시지가 없어요',
    awaitingWebhook: '수신 주소를 등록해 주세요',
    expired: '다시 연결해 주세요',
    disconnected: '연결 안 됨',
  },
  lastEventAt: '최근 수신 {{time}}',
  lastEvent: '최근 수신',
  noEvent: '아직 없음',
  connectedOn: '연결한 날',
  howToConnect: '연결 방법',
  howToReconnect: '다시 연결하는 방법',
  connect: '연결하기',
  keySaved: '키를 저장했어요',
  notes: '알아 두세요',
  notConfigured: {
    title: '아직 쓸 수 없는 채널이에요',
    message: '단지 운영팀에 이 채널을 켜 달라고 요청해 주세요.',
  },
  webhook: {
    title: '수신 주소',
    setupTitle: '마지막 단계: 수신 주소 등록',
    secrecy: '이 주소를 아는 사람은 채팅에 메시지를 넣을 수 있어요. 공개하지 마세요.',
    copy: '주소 복사',
    rotate: '재발급',
    rotateTitle: '주소를 재발급할까요?',
    rotateMessage:
      '지금 주소는 바로 사용할 수 없게 돼요. 새 주소를 등록해야 메시지가 다시 도착해요.',
    rotateConfirm: '주소 재발급',
  },
  disconnect: {
    action: '{{channel}} 연결 해제',
    title: '{{channel}} 연결을 해제할까요?',
    message: '새 메시지를 받거나 답장할 수 없게 돼요. 지금까지의 대화와 주문은 그대로 남아요.',
    confirm: '연결 해제',
  },
  banner: {
    cannotReceive: '{{channel}} 연결이 끊겨 새 메시지를 받을 수 없어요.',
    cannotSend: '{{channel}} 연결이 끊겨 답장을 보낼 수 없어요.',
    reconnect: '다시 연결',
  },
  instagram: {
    description: '가게 계정으로 오는 DM',
    steps: [
      '인스타그램 설정에서 가게 계정이 프로페셔널 계정인지, 연결된 도구의 메시지 액세스가 허용되어 있는지 확인해 주세요.',
      '아래 버튼을 누르고, 열리는 Meta 화면에서 로그인해 주세요.',
      '가게 계정 하나만 선택하고 권한을 허용한 뒤, 브라우저에 나오는 6자리 번호를 이 화면에 입력해 주세요.',
    ],
    signIn: '인스타그램으로 계속하기',
    signInAgain: '다시 로그인하기',
    codeLabel: '브라우저에 나온 번호',
    rejected: '인스타그램을 연결하지 못했어요. 다시 로그인하고 권한을 모두 허용해 주세요.',
    expired: '비밀번호 변경 등으로 단지의 인스타그램 접근 권한이 만료됐어요.',
    replyWindow: '손님의 마지막 메시지부터 24시간 동안 답장할 수 있어요.',
    otherApp: '인스타그램 앱에서 보낸 답장도 단지에 함께 표시돼요.',
    customerData: '손님이 보낸 사진은 인스타그램에만 보관되어 주문에 첨부할 수 없어요.',
  },
  naver: {
    description: '네이버 플레이스·스마트스토어 문의',
    steps: [
      '톡톡 파트너센터의 개발자도구 > 챗봇API 설정에서 사용을 신청해 주세요.',
      '승인되면 보내기 API 항목에서 Authorization 키를 생성해 주세요.',
      '생성한 키를 아래에 붙여 넣어 주세요.',
    ],
    openPartnerCenter: '파트너센터 열기',
    keyLabel: 'Authorization 키',
    webhookSteps: [
      '아래 주소를 복사해 파트너센터 챗봇API 설정의 Webhook > 이벤트 받을 URL에 저장해 주세요.',
      '이벤트는 send와 echo를 선택해 주세요.',
      '가게 톡톡으로 메시지를 하나 보내 보세요. 도착하면 ‘연결됨’으로 바뀌어요.',
    ],
    troubleshooting:
      '메시지가 오지 않으면 네이버가 전송을 멈춘 것일 수 있어요. 파트너센터의 ‘이벤트 받을 URL’에 이 주소를 다시 저장해 주세요.',
    expired: '저장된 키를 더 이상 쓸 수 없어요. 키가 재설정되었을 수 있어요.',
    replyWindow: '손님이 먼저 문의했다면 언제든 답장할 수 있어요.',
    otherApp: '파트너센터에서 글로 보낸 답장도 단지에 함께 표시돼요.',
    customerData: '네이버는 손님 이름을 알려 주지 않아요. 채팅에서 직접 이름을 정할 수 있어요.',
  },
  kakao: {
    description: '가게 채널로 오는 1:1 채팅',
    steps: [
      '카카오톡 채널 관리자센터에서 비즈니스 채널로 전환하고 채널 홈을 공개해 주세요.',
      '단지 운영팀에 상담톡 개통을 요청하면 발신 프로필 키를 보내 드려요.',
      '받은 키를 아래에 붙여 넣어 주세요.',
    ],
    keyLabel: '발신 프로필 키',
    webhookSteps: [
      '아래 주소를 복사해 발신 프로필 키를 보내 준 담당자에게 전달해 주세요.',
      '등록이 끝나면 가게 채널로 메시지를 하나 보내 보세요. 도착하면 ‘연결됨’으로 바뀌어요.',
    ],
    troubleshooting:
      '메시지가 오지 않으면 발신 프로필 키를 보내 준 담당자에게 이 주소가 등록되어 있는지 확인해 주세요.',
    expired: '저장된 키를 더 이상 쓸 수 없어요. 상담톡이 해지되었을 수 있어요.',
    replyWindow: '손님이 채팅방을 나가지 않으면 마지막 메시지부터 30일 동안 답장할 수 있어요.',
    otherApp: '상담톡을 쓰는 동안에는 채널 관리자센터의 1:1 채팅을 쓸 수 없어요.',
    customerData: '카카오는 손님 이름을 알려 주지 않아요. 채팅에서 직접 이름을 정할 수 있어요.',
  },
};
