import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/openSection';
import { buildCustomer, buildMenuItem, buildOrder, buildOrderItem } from '../../testing/builders';
import { buildErrorResponse, NO_RESPONSE } from '../../testing/fakeServer';
import { buildBlocks, buildOrderForm, buildQuestion } from '../../testing/formBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { pressButton } from '../../testing/userActions';
import { OrderEditorScreen } from './screens/OrderEditorScreen';

const Stack = createNativeStackNavigator();

const cake = buildMenuItem({
  optionGroups: [
    {
      id: 'size',
      name: 'Size',
      required: true,
      multi: false,
      maxPicks: 1,
      choices: [
        { id: 'small', name: '15 cm', priceDelta: 0 },
        { id: 'large', name: '18 cm', priceDelta: 8000 },
      ],
    },
  ],
});
const letteringQuestion = buildQuestion({ menuItemIds: [cake.id] });

const COMPLETE_PREFILL = {
  customerName: 'Park Jiho',
  phone: '+821055500199',
  pickupDate: '2027-01-16',
  pickupTime: '14:00',
  items: [{ menuItemId: cake.id, qty: 1, choiceIds: ['small'] }],
};

const PreviousScreen = () => null;

async function renderEditor(params, { responses = {}, ...options } = {}) {
  const result = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
    </Stack.Navigator>,
    {
      isNavigator: true,
      menuItems: [cake],
      responses: {
        'GET /order-form': buildOrderForm({ blocks: buildBlocks(letteringQuestion) }),
        'POST /orders': buildOrder({ id: 'created' }),
        ...responses,
      },
      ...options,
    },
  );
  await act(async () => navigationRef.navigate('OrderEditor', params));
  return result;
}

const waitUntilClosed = () =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Previous'));

function buildLimitResponse(...limits: string[]) {
  const fieldErrors = limits.map(code => ({ path: 'pickupAt', code, message: code }));
  return buildErrorResponse(422, 'invalid_fields', fieldErrors);
}

describe('a new order', () => {
  test('names every missing field without a request', async () => {
    const { server } = await renderEditor();

    await pressButton('Save order');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a pickup date.')).toBeOnTheScreen();
    expect(screen.getByText(/in Customer, Items, Pickup\./)).toBeOnTheScreen();
    expect(server.listRequests('POST /orders')).toEqual([]);
  });

  test('needs a pick in a required option group', async () => {
    const items = [{ menuItemId: cake.id, qty: 1, choiceIds: [] }];
    await renderEditor({ prefill: { ...COMPLETE_PREFILL, items } });

    await pressButton('Save order');

    expect(await screen.findByText('Choose an option.')).toBeOnTheScreen();
  });

  test('totals the options and the quantity', async () => {
    await renderEditor({ prefill: COMPLETE_PREFILL });

    await userEvent.press(screen.getByRole('radio', { name: '18 cm +₩8,000' }));
    await pressButton('Increase Quantity');

    expect(screen.getByLabelText('Total ₩80,000')).toBeOnTheScreen();
  });

  test('refuses a discount past the price of the items', async () => {
    await renderEditor({ prefill: COMPLETE_PREFILL });
    await pressButton('Add a surcharge or discount');
    await userEvent.paste(screen.getByLabelText('Amount'), '-32001');

    await pressButton('Save order');

    expect(await screen.findByText('The discount is more than the items cost.')).toBeOnTheScreen();
  });

  test('from a chat is saved with its conversation, photos and lettering', async () => {
    const chat = { conversationId: 'chat', channel: 'naver' };
    const prefill = {
      ...COMPLETE_PREFILL,
      ...chat,
      photos: [{ id: 'photo' }],
      lettering: '축하해',
    };
    const { server } = await renderEditor({ prefill });
    await waitFor(() => expect(screen.getByLabelText('Lettering')).toHaveDisplayValue('축하해'));

    await pressButton('Save order');

    await waitUntilClosed();
    expect(server.listRequests('POST /orders')[0].body).toMatchObject({
      ...chat,
      source: 'chat',
      pickupAt: '2027-01-16T14:00:00+09:00',
      photoIds: ['photo'],
      items: [{ answers: { [letteringQuestion.id]: '축하해' } }],
      note: '',
    });
  });

  test('keeps a prefilled lettering in the note until an item asks for it', async () => {
    await renderEditor({ prefill: { lettering: 'Happy 60th' } });
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Happy 60th');

    await pressButton('Add item');
    await pressButton(/Lettering cake/);

    await waitFor(() =>
      expect(screen.getByLabelText('Lettering')).toHaveDisplayValue('Happy 60th'),
    );
  });

  test('fills in the phone of a suggested customer', async () => {
    await renderEditor(undefined, { customers: [buildCustomer({ name: 'Kim Seoyeon' })] });

    await userEvent.paste(screen.getByLabelText('Name'), 'seoy');
    await pressButton(/Kim Seoyeon/);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('010-5550-0142');
  });

  test("shows the no-shows of the phone's customer", async () => {
    const customers = [buildCustomer({ phone: COMPLETE_PREFILL.phone, noShowCount: 2 })];

    await renderEditor({ prefill: COMPLETE_PREFILL }, { customers });

    expect(screen.getByText('2 no-shows')).toBeOnTheScreen();
  });

  test('saved as confirmed sends only the confirmation message', async () => {
    const { server } = await renderEditor({ prefill: COMPLETE_PREFILL });
    await userEvent.press(screen.getByRole('switch', { name: 'Save as confirmed' }));

    await pressButton('Save order');

    await waitFor(() =>
      expect(server.listRequests('POST /orders/created/status')).toMatchObject([
        { body: { status: 'confirmed', sendMessage: true } },
      ]),
    );
    expect(server.listRequests('POST /orders')[0].body.sendMessage).toBe(false);
  });

  test('cannot be saved offline, and says so', async () => {
    await renderEditor({ prefill: COMPLETE_PREFILL }, { isOnline: false });

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save order' })).toBeDisabled();
  });
});

describe('a limit warning', () => {
  test('names each limit', async () => {
    const responses = { 'POST /orders': buildLimitResponse('leadTime', 'dailyCap') };
    await renderEditor({ prefill: COMPLETE_PREFILL }, { responses });

    await pressButton('Save order');

    expect(await screen.findByText(/lead time[^]*daily cap/)).toBeOnTheScreen();
  });

  test('saves nothing when the owner goes back', async () => {
    const responses = { 'POST /orders': buildLimitResponse('leadTime') };
    const { server } = await renderEditor({ prefill: COMPLETE_PREFILL }, { responses });
    await pressButton('Save order');
    await screen.findByText(/lead time/);

    await pressButton('Go back');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save order' })).toBeEnabled());
    expect(server.listRequests('POST /orders')).toHaveLength(1);
  });

  test('is not repeated after a lost response, so the retry keeps its key', async () => {
    const respondToOrder = ({ body }) =>
      body.overriddenLimits ? NO_RESPONSE : buildLimitResponse('past');
    const responses = { 'POST /orders': respondToOrder };
    const { server } = await renderEditor({ prefill: COMPLETE_PREFILL }, { responses });
    await pressButton('Save order');
    await pressButton('Save anyway');
    await screen.findByText(/Can't reach the server/);

    await pressButton('Save order');

    await waitFor(() => expect(server.listRequests('POST /orders')).toHaveLength(3));
    const [, lostRequest, retry] = server.listRequests('POST /orders');
    expect(retry).toEqual(lostRequest);
  });
});

describe('an existing order', () => {
  const order = buildOrder({ items: [buildOrderItem({ unitPrice: 25000 })], paid: true });
  const route = `PATCH /orders/${order.id}`;
  const renderOrder = () =>
    renderEditor({ orderId: order.id }, { orders: [order], responses: { [route]: order } });

  test('keeps the price of a deleted item and shows the balance due', async () => {
    await renderOrder();

    await pressButton('Increase Quantity');

    expect(screen.getByLabelText('Total ₩50,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance due ₩25,000')).toBeOnTheScreen();
  });

  test('keeps the draft through a live update, and saves only the edited field', async () => {
    const { server, receiveEvent } = await renderOrder();
    await userEvent.paste(screen.getByLabelText('Private note'), 'Ten candles');
    const changes = { revision: 2, customerName: 'Yuna', updatedAt: '2027-01-11T10:00:00+09:00' };

    await act(async () => receiveEvent('order:updated', { ...order, ...changes }));
    expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
    await pressButton('Save order');

    await waitUntilClosed();
    expect(server.listRequests(route)[0].body).toEqual({ note: 'Ten candles' });
  });

  test('keeps the draft while a full resync empties the cache', async () => {
    const { receiveChanges } = await renderOrder();
    await userEvent.paste(screen.getByLabelText('Private note'), 'Ten candles');

    await act(async () => receiveChanges({ isReset: true }));

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Ten candles');
  });

  test('asks before unsaved changes are discarded', async () => {
    await renderOrder();
    await pressButton('Increase Quantity');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
