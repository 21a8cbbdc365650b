import { screen } from '@testing-library/react-native';

import { buildOrder } from '../../testing/builders';
import { TEST_NOW } from '../../testing/createTestStore';
import { buildConversation, buildMessage } from '../../testing/inboxBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildPrefilledValues } from '../orders/orderValues';
import { applyPrefill } from './applyPrefill';
import { DraftCard } from './components/DraftCard';
import { listDraftMessages } from './draftMessages';
import { buildDraftPrefill } from './draftPrefill';

const NOW_MS = Date.parse(TEST_NOW);
const EMPTY_DRAFT = {
  customerName: null,
  phone: null,
  pickupDate: null,
  pickupTime: null,
  lettering: null,
  items: [],
};

test('the card summarizes the details found in the thread', async () => {
  renderWithProviders(
    <DraftCard conversation={buildConversation()} messages={[buildMessage()]} orders={[]} />,
    {
      responses: {
        'POST /order-drafts': { ...EMPTY_DRAFT, pickupDate: '2027-01-16', pickupTime: '15:30' },
      },
    },
  );

  expect(await screen.findByText('Sat, Jan 16 · 15:30')).toBeOnTheScreen();
});

test("the shop's own replies are not read", () => {
  expect(listDraftMessages([buildMessage({ direction: 'out' })], [], NOW_MS)).toEqual([]);
});

test('messages that already became an order are not read again', () => {
  const message = buildMessage({ sentAt: '2027-01-11T08:00:00+09:00' });
  const order = buildOrder({ createdAt: '2027-01-11T09:00:00+09:00' });

  expect(listDraftMessages([message], [order], NOW_MS)).toEqual([]);
});

test('the oldest messages are dropped to fit the length limit', () => {
  const messages = ['a', 'b'].map(letter => buildMessage({ text: letter.repeat(3000) }));

  expect(listDraftMessages(messages, [], NOW_MS)).toEqual([messages[1]]);
});

test('a field left empty carries its reason to the editor', () => {
  const prefill = buildDraftPrefill({ ...EMPTY_DRAFT, pickupTimeReason: 'timeRange' }, '2시~4시');

  expect(prefill.emptyFields).toEqual([{ field: 'pickupTime', reason: 'timeRange' }]);
});

test('pasted details fill only the fields that the owner left empty', () => {
  const values = buildPrefilledValues({ customerName: 'Typed name' }, []);

  const filledValues = applyPrefill(values, { customerName: '한도윤', pickupTime: '15:30' }, []);

  expect(filledValues).toMatchObject({ customerName: 'Typed name', pickupTime: '15:30' });
});
