import { expect, type Page } from '@playwright/test';

import type { MenuItem, Order } from '../../src/api/generated';
import { getSeoulDate, getSeoulTime, toSeoulTimestamp } from '../../src/domain/seoulTime';
import type { Owner } from './owner';

const OVERRIDDEN_LIMITS = ['leadTime', 'outsideHours', 'offSlot'];
const HOUR_MS = 3_600_000;

/** Returns the time `hourCount` hours from now, rounded down to the minute. */
function getTimeAfter(hourCount: number): string {
  const instant = Date.now() + hourCount * HOUR_MS;
  return toSeoulTimestamp(getSeoulDate(instant), getSeoulTime(instant));
}

/** Creates an order for one `cake` as the owner, whatever the shop's hours and lead time. */
export function createOrderDueIn(owner: Owner, cake: MenuItem, hourCount: number, values = {}) {
  return owner.send('POST', '/orders', {
    customerName: 'Kim Seoyeon',
    phone: '010-5550-0142',
    pickupAt: getTimeAfter(hourCount),
    items: [{ menuItemId: cake.id, qty: 1, choiceIds: [cake.optionGroups[0].choices[0].id] }],
    overriddenLimits: OVERRIDDEN_LIMITS,
    ...values,
  });
}

export function movePickup(owner: Owner, order: Order, hourCount: number) {
  const changes = { pickupAt: getTimeAfter(hourCount), overriddenLimits: OVERRIDDEN_LIMITS };
  return owner.send('PATCH', `/orders/${order.id}`, changes);
}

/** Waits until the worker has given the order's message of `trigger` this status. */
export async function waitForMessage(owner: Owner, order: Order, trigger: string, status: string) {
  const path = `/notification-logs?orderId=${order.id}&trigger=${trigger}`;
  await expect
    .poll(async () => (await owner.send('GET', path)).items[0]?.status, { timeout: 30_000 })
    .toBe(status);
}

/** Runs `openApp` and waits for Socket.IO's CONNECT packet (40). An earlier alert is not shown. */
export async function openConnectedApp(page: Page, openApp: () => Promise<void>) {
  const handshake = new Promise<void>(resolve => {
    page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    );
  });
  await openApp();
  await handshake;
}
