import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  tagline: '문의부터 픽업까지,\n예약 주문을 한곳에서.',
  highlights: {
    inbox: { title: '채팅을 한곳에', message: '카카오톡, 인스타그램, 네이버 톡톡을 모아 봐요.' },
    pickups: { title: '날짜별 픽업 일정', message: '주문서로 들어온 예약이 바로 달력에 올라와요.' },
    reminders: { title: '노쇼 걱정은 덜고', message: '입금 안내와 픽업 알림이 자동으로 나가요.' },
  },
  email: '이메일',
  password: '비밀번호',
  passwordHint: '8자 이상 입력해 주세요.',
  signIn: {
    title: '사장님, 어서 오세요',
    message: '로그인하고 오늘의 픽업을 확인하세요.',
    submit: '로그인',
    openSignUp: '회원가입',
    openForgotPassword: '비밀번호를 잊으셨나요?',
  },
  signUp: {
    title: '계정 만들기',
    message: '가게를 등록하면 주문서 링크가 생겨요.',
    submit: '가입하기',
  },
  forgotPassword: {
    title: '비밀번호 재설정',
    message: '재설정 링크를 이메일로 보내 드려요.',
    submit: '재설정 링크 받기',
    resend: '다시 보내기',
    sent: '{{email}} 계정이 있다면 링크를 보내 드렸어요. 스팸함도 확인해 주세요.',
    backToSignIn: '로그인으로 돌아가기',
  },
  sessionEnded: {
    expired: '로그인이 만료되었어요. 다시 로그인하면 보내지 못한 변경 사항도 이어서 전송돼요.',
    accountDeleted: '삭제된 계정이에요.',
  },
  signOut: {
    action: '로그아웃',
    title: '이 기기에서 로그아웃할까요?',
    message: '이 기기로는 새 주문과 알림을 받지 않게 돼요.',
    pending_one: '아직 전송되지 않은 변경 사항 {{count}}건이 사라져요.',
    pending_other: '아직 전송되지 않은 변경 사항 {{count}}건이 사라져요.',
  },
};
