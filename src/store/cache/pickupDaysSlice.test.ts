import { api } from '../../api/generated';
import { buildShop } from '../../testing/builders';
import { createTestDevice } from '../../testing/createTestDevice';
import { selectPickupDay } from './pickupDaysSlice';

jest.useFakeTimers({ now: Date.parse('2027-01-11T10:00:00+09:00') });

const DATE = '2027-01-12';

async function createDeviceWithClosedDay() {
  const device = createTestDevice();
  const day = { date: DATE, status: 'closed', slots: [], orderCount: 0, dailyCap: null };
  device.server.respond('GET /pickup-days', { items: [day] });
  await device.signIn();
  await device.dispatch(api.endpoints.listPickupDays.initiate({ from: DATE, to: DATE }));
  return device;
}

const getPickupDay = device => device.select(state => selectPickupDay(state, DATE));

test('a date stays closed after a restart without a network', async () => {
  const device = await createDeviceWithClosedDay();

  await device.setOnline(false);
  await device.restart();

  expect(getPickupDay(device)).toMatchObject({ isClosed: true });
});

test("a change to the shop's daily cap discards the stored days", async () => {
  const device = await createDeviceWithClosedDay();

  await device.signIn({ shop: buildShop({ revision: 2, dailyCap: 3 }) });
  await device.restart();

  expect(getPickupDay(device)).toBeUndefined();
});
