import { v4 as createUuid } from 'uuid';

import type { Changes, Customer, MenuItem, Order, OrderItem, Shop } from '../api/generated';
import { calculateBalance, calculateTotal } from '../domain/pricing';
import { collections } from '../store/cache/collections';

const CREATED_AT = '2027-01-10T09:41:00+09:00';
const OPENING_HOURS = { open: '11:00', close: '19:00' };

let orderCount = 0;

export function buildToken(accountId = 'account'): string {
  const claims = Buffer.from(JSON.stringify({ sub: accountId, jti: createUuid() }));
  return `header.${claims.toString('base64url')}.signature`;
}

export function buildShop(values: Partial<Shop> = {}): Shop {
  return {
    id: 'shop',
    ownerId: 'account',
    name: 'Butter Moon',
    phone: '+8225550100',
    slug: 'butter-moon',
    formUrl: 'https://danji.test/s/butter-moon',
    language: 'en',
    leadDays: 2,
    dailyCap: null,
    slotMinutes: 30,
    hours: Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map(weekday => [weekday, OPENING_HOURS])),
    cutoffTime: null,
    slotCap: null,
    bankInfo: '',
    paymentDeadlineHours: null,
    introduction: '',
    notice: '',
    address: '',
    photoId: null,
    photoUrl: null,
    thumbnailUrl: null,
    businessName: '',
    representativeName: '',
    businessRegistrationNumber: '',
    contactEmail: '',
    refundPolicy: '',
    createdAt: CREATED_AT,
    revision: 1,
    ...values,
  } as Shop;
}

export function buildChanges(values: Partial<Changes> = {}): Changes {
  return {
    cursor: 'cursor',
    revision: 1,
    hasMore: false,
    isReset: false,
    serverTime: new Date().toISOString(),
    shop: buildShop(),
    deletions: [],
    ...Object.fromEntries(collections.map(({ name }) => [name, []])),
    ...values,
  } as Changes;
}

export function buildMenuItem(values: Partial<MenuItem> = {}): MenuItem {
  return {
    id: createUuid(),
    revision: 1,
    name: 'Lettering cake',
    description: '',
    basePrice: 32000,
    photoId: null,
    photoUrl: null,
    thumbnailUrl: null,
    active: true,
    sort: 0,
    allergens: [],
    leadDays: null,
    seasonStart: null,
    seasonEnd: null,
    optionGroups: [],
    ...values,
  };
}

export function buildCustomer(values: Partial<Customer> = {}): Customer {
  return {
    id: createUuid(),
    revision: 1,
    name: 'Kim Seoyeon',
    phone: '+821055500142',
    note: '',
    handles: {},
    orderCount: 1,
    totalSpent: 0,
    noShowCount: 0,
    createdAt: CREATED_AT,
    ...values,
  } as Customer;
}

export function buildOrderItem(values: Partial<OrderItem> = {}): OrderItem {
  return {
    id: createUuid(),
    menuItemId: createUuid(),
    nameSnapshot: 'Lettering cake',
    photoUrl: null,
    qty: 1,
    unitPrice: 32000,
    choices: [],
    answers: [],
    ...values,
  };
}

/** Builds a requested order for 14:00 on the day of TEST_NOW. Amounts follow from `values`. */
export function buildOrder(values: Partial<Order> = {}): Order {
  const { items = [buildOrderItem()], status = 'requested' } = values;
  const { total = calculateTotal(items, values.adjustment?.amount) } = values;
  const { amountPaid = values.paid ? total : 0 } = values;
  return {
    id: createUuid(),
    number: ++orderCount,
    revision: 1,
    customerId: createUuid(),
    customerName: 'Kim Seoyeon',
    phone: '+821055500142',
    customerOrderNumber: 1,
    customerNoShowCount: 0,
    source: 'form',
    channel: null,
    conversationId: null,
    pickupAt: '2027-01-11T14:00:00+09:00',
    status,
    rejectReason: null,
    items,
    answers: [],
    photos: [],
    adjustment: null,
    total,
    paid: false,
    paidAt: null,
    amountPaid,
    ...calculateBalance({ status, total, amountPaid }),
    amountPaidIfUnpaid: 0,
    paymentDueAt: null,
    depositorName: '',
    cashReceiptNumber: '',
    cashReceiptIssuedAt: null,
    acceptedRefundPolicy: '',
    note: '',
    orderLink: 'https://danji.test/o/token',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...values,
  };
}
