import type { NotificationLog, NotificationTemplate } from '../api/generated';

export function buildTemplate(values: Partial<NotificationTemplate> = {}): NotificationTemplate {
  const body = 'Hi {customerName}';
  return {
    id: 'template',
    trigger: 'confirmed',
    enabled: true,
    offsetHours: null,
    body,
    approvedBody: body,
    defaultBody: body,
    reviewStatus: 'approved',
    reviewComment: null,
    ...values,
  };
}

export function buildNotificationLog(values: Partial<NotificationLog> = {}): NotificationLog {
  return {
    id: 'log',
    orderId: 'order',
    orderNumber: 1,
    customerName: 'Kim Seoyeon',
    trigger: 'confirmed',
    phone: '+821055500142',
    text: 'Hi Kim Seoyeon',
    pickupAt: '2027-01-16T14:00:00+09:00',
    status: 'sent',
    errorCode: null,
    dueAt: '2027-01-11T09:41:00+09:00',
    sentAt: '2027-01-11T09:41:00+09:00',
    isScheduled: false,
    canResend: false,
    ...values,
  };
}
