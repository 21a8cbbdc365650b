export const sync = {
  status: { upToDate: 'Up to date', syncing: 'Syncing', offline: 'Offline' },
  offlineWithCount: 'Offline · {{pendingCount}} pending',
  offlineBanner: 'Offline · showing saved orders',
  pendingBanner_one: 'Offline · 1 change will be sent later',
  pendingBanner_other: 'Offline · {{count}} changes will be sent later',
  storageBanner: "This device's storage is full, so changes made offline could be lost.",
  alert: {
    commandWon: {
      title: 'Also changed on another device',
      message: 'Your change was newer, so it was applied. Check that the order looks right.',
    },
    commandLost: {
      title: 'Your change was not applied',
      message: 'The order was changed more recently on another device.',
    },
    refused: {
      title: 'Your change was not applied',
      message: 'The order was changed on another device, and this is no longer possible.',
    },
    orderDeleted: 'The order was deleted on another device.',
    order: 'Order',
    yourChange: 'Your change',
    currentState: 'Now',
    applyAgain: 'Apply again',
    keep: 'Leave as it is',
    viewOrder: 'View order',
  },
};
