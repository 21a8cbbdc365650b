export const alerts = {
  title: 'Staff notifications',
  description: 'Orders, messages and problems',
  newOrder: {
    label: 'New order',
    description: 'From your order form',
    title: 'New order from {{subject}}',
    body: 'Tap to review it.',
  },
  newMessage: {
    label: 'New message',
    description: 'On a connected channel',
    title: '{{subject}}',
    body: 'Sent you a message.',
  },
  channelExpired: {
    label: 'Channel expired',
    description: 'When it needs reconnecting',
    title: '{{subject}} connection expired',
    body: 'Reconnect it to keep answering customers.',
  },
  sendFailed: {
    label: 'Failed send',
    description: 'An automatic message failed',
    title: "Couldn't message {{subject}}",
    body: 'Open the order to see why.',
  },
  emailNote:
    "Alerts ring while Danji is running. When it's closed on all your devices, you get them by e-mail instead.",
  permission: {
    status: 'Off',
    title: 'Notifications are off on this device',
    effect: 'You still see alerts inside Danji, but without a sound.',
    iosSteps: 'To turn them on, open Settings > Danji > Notifications and allow notifications.',
    androidSteps:
      'To turn them on, open Settings > Apps > Danji > Notifications and allow notifications.',
    openSettings: 'Open device settings',
  },
  androidChannel: { banner: 'Shop alerts', sound: 'New order sound' },
};
