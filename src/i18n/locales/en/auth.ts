export const auth = {
  tagline: 'Every custom order,\nfrom chat to pickup.',
  highlights: {
    inbox: { title: 'One inbox', message: 'KakaoTalk, Instagram and Naver TalkTalk together.' },
    pickups: { title: 'Pickups by day', message: 'Orders from your form land on the calendar.' },
    reminders: {
      title: 'Fewer no-shows',
      message: 'Payment and pickup reminders send themselves.',
    },
  },
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  signIn: {
    title: 'Welcome back',
    message: "Sign in to see today's pickups.",
    submit: 'Sign in',
    openSignUp: 'Create an account',
    openForgotPassword: 'Forgot your password?',
  },
  signUp: {
    title: 'Create your account',
    message: 'Set up your shop and get its order link.',
    submit: 'Sign up',
  },
  forgotPassword: {
    title: 'Reset your password',
    message: "We'll e-mail you a link to choose a new one.",
    submit: 'Send reset link',
    resend: 'Send again',
    sent: 'If {{email}} has an account, a link is on its way. Check your spam folder too.',
    backToSignIn: 'Back to sign in',
  },
  sessionEnded: {
    expired: 'You were signed out. Sign in again to continue; unsent changes are kept.',
    accountDeleted: 'This account has been deleted.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    message: 'This device will stop receiving new orders and alerts.',
    pending_one: "{{count}} change hasn't been sent yet and will be lost.",
    pending_other: "{{count}} changes haven't been sent yet and will be lost.",
  },
};
