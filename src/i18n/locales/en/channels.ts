export const channels = {
  paneTitle: 'Channel connection',
  state: {
    connected: 'Connected',
    awaitingWebhook: 'Finish setup',
    expired: 'Expired',
    disconnected: 'Not connected',
  },
  summary: {
    connected: 'No messages yet',
    awaitingWebhook: 'Waiting for the first message',
    expired: 'Reconnect to keep replying',
    disconnected: 'Not connected',
  },
  lastEventAt: 'Last message {{time}}',
  lastEvent: 'Last message',
  noEvent: 'None yet',
  connectedOn: 'Connected on',
  howToConnect: 'How to connect',
  howToReconnect: 'How to reconnect',
  connect: 'Connect',
  keySaved: 'Key saved',
  notes: 'Good to know',
  notConfigured: {
    title: 'Not configured on this server',
    message: 'Ask the team that runs Danji for your shop to turn this channel on.',
  },
  webhook: {
    title: 'Receiving address',
    setupTitle: 'One more step: register this address',
    secrecy: 'Keep it private. Anyone who has it can put messages in your Inbox.',
    copy: 'Copy address',
    rotate: 'Replace',
    rotateTitle: 'Replace the address?',
    rotateMessage:
      "The current address stops working at once. Messages can't arrive until you register the new one.",
    rotateConfirm: 'Replace address',
  },
  disconnect: {
    action: 'Disconnect {{channel}}',
    title: 'Disconnect {{channel}}?',
    message: "New messages won't arrive and you can't reply. Your chats and orders stay in Danji.",
    confirm: 'Disconnect',
  },
  banner: {
    cannotReceive: "{{channel}} is disconnected. New messages can't arrive.",
    cannotSend: "{{channel}} is disconnected. Replies can't be sent.",
    reconnect: 'Reconnect',
  },
  instagram: {
    description: "Direct messages to your shop's account",
    steps: [
      "In Instagram's settings, make sure that your shop has a professional account and allows connected tools to access messages.",
      'Tap the button below and sign in on the Meta page that opens.',
      "Select only your shop's account, allow the permissions, then come back here.",
    ],
    signIn: 'Continue with Instagram',
    waiting: 'Finish signing in in your browser. This page updates by itself.',
    expired: "Instagram no longer accepts Danji's access, for example after a password change.",
    replyWindow: "You can reply for 24 hours after the customer's last message.",
    otherApp: 'Replies that you type in the Instagram app appear in Danji too.',
    customerData: "Customers' photos stay on Instagram, so they can't be attached to orders.",
  },
  naver: {
    description: 'Chats from Naver Place and Smart Store',
    steps: [
      'In the TalkTalk Partner Center, open Developer tools (개발자도구) and apply for the chatbot API (챗봇API 설정).',
      'Once Naver approves it, generate the Authorization key under Send API (보내기 API).',
      'Paste the key here.',
    ],
    keyLabel: 'Authorization key',
    webhookSteps: [
      "Copy the address below and save it as the Webhook URL in the Partner Center's chatbot API settings.",
      'Select the events send and echo.',
      'Send your shop a TalkTalk message. This page shows Connected when it arrives.',
    ],
    troubleshooting:
      'If messages stop arriving, Naver may have paused them. Save this address again as the Webhook URL in the Partner Center.',
    expired: 'Naver no longer accepts the saved key. It may have been generated again.',
    replyWindow: 'You can reply at any time after the customer has written.',
    otherApp: 'Text replies that you type in the Partner Center appear in Danji too.',
    customerData: "Naver doesn't share customers' names. You can name them in the chat.",
  },
  kakao: {
    description: "1:1 chats with your shop's channel",
    steps: [
      "In Kakao's channel manager, make your channel a business channel and its home page public.",
      'Ask the team that runs Danji for your shop to enable ConsultTalk (상담톡) for the channel. They send you a sender key.',
      'Paste the key here.',
    ],
    keyLabel: 'Sender key',
    webhookSteps: [
      'Copy the address below and give it to whoever sent you the sender key.',
      'When they have registered it, send your channel a message. This page shows Connected when it arrives.',
    ],
    troubleshooting:
      'If messages stop arriving, ask whoever sent you the sender key to check that this address is registered.',
    expired: 'Kakao no longer accepts the saved key. ConsultTalk may have been turned off.',
    replyWindow:
      "You can reply for 30 days after the customer's last message, unless they leave the chat.",
    otherApp: "While ConsultTalk is on, 1:1 chat in Kakao's channel manager is turned off.",
    customerData: "Kakao doesn't share customers' names. You can name them in the chat.",
  },
};
