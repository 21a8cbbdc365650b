import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, NO_RESPONSE } from '../../../testing/fakeServer';
import { buildNotificationLog, buildTemplate } from '../../../testing/messageBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MessagesScreen } from './MessagesScreen';

const LIST_TEMPLATES = 'GET /notification-templates';
const UPDATE_TEMPLATE = 'PATCH /notification-templates/template';
const LIST_LOGS = 'GET /notification-logs';
const RESEND = 'POST /notification-logs/log/resend';

const buildTemplateList = (template = buildTemplate(), isProviderConfigured = true) => ({
  items: [template],
  sampleValues: { customerName: 'Kim Seoyeon', total: '58,000 won' },
  isProviderConfigured,
});

async function renderEditor(template = buildTemplate()) {
  const result = renderWithProviders(<MessagesScreen />, {
    params: { selectedId: template.trigger },
    responses: {
      [LIST_TEMPLATES]: buildTemplateList(template),
      [UPDATE_TEMPLATE]: template,
      // RTK Query delays an invalidation while any query is pending.
      'GET /account': { supportEmail: null },
    },
  });
  return { ...result, bodyInput: await screen.findByLabelText('Message') };
}

function renderLog(logs = [buildNotificationLog()], responses = {}) {
  return renderWithProviders(<MessagesScreen />, {
    responses: {
      [LIST_TEMPLATES]: buildTemplateList(),
      [LIST_LOGS]: { items: logs, nextCursor: null },
      ...responses,
    },
  });
}

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

describe('trigger list', () => {
  test('switches a trigger before the server responds', async () => {
    const { server } = renderLog();

    await userEvent.press(await screen.findByRole('switch', { name: 'Order confirmed' }));

    expect(screen.getByRole('switch', { name: 'Order confirmed' })).not.toBeChecked();
    expect(server.listRequests(UPDATE_TEMPLATE)[0].body).toEqual({ enabled: false });
  });

  test('switches back and says so when the server is unreachable', async () => {
    const { server } = renderLog([], { [UPDATE_TEMPLATE]: NO_RESPONSE });
    const toggle = await screen.findByRole('switch', { name: 'Order confirmed' });
    server.respond(LIST_TEMPLATES, NO_RESPONSE);

    await userEvent.press(toggle);

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(toggle).toBeChecked();
  });

  test('warns when the server has no provider', async () => {
    renderLog([], { [LIST_TEMPLATES]: buildTemplateList(buildTemplate(), false) });

    expect(await screen.findByText(/Sending isn't set up yet/)).toBeOnTheScreen();
  });
});

describe('template editor', () => {
  test('inserts a placeholder at the caret and fills the preview', async () => {
    const { bodyInput } = await renderEditor();
    fireEvent(bodyInput, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 2 } } });

    await userEvent.press(screen.getByRole('button', { name: 'Total' }));

    expect(bodyInput).toHaveDisplayValue('{total} {customerName}');
    expect(screen.getByText('58,000 won Kim Seoyeon')).toBeOnTheScreen();
  });

  test('shows placeholders in Korean and saves their names', async () => {
    const { server } = renderWithProviders(<MessagesScreen />, {
      language: 'ko',
      params: { selectedId: 'confirmed' },
      responses: { [LIST_TEMPLATES]: buildTemplateList(), [UPDATE_TEMPLATE]: buildTemplate() },
    });
    await screen.findByDisplayValue('Hi {손님 이름}');

    await userEvent.press(screen.getByRole('button', { name: '주문 금액' }));
    await userEvent.press(screen.getByRole('button', { name: '저장' }));

    expect(server.listRequests(UPDATE_TEMPLATE)[0].body).toMatchObject({
      body: 'Hi {customerName}{total}',
    });
  });

  test('names an unknown placeholder and does not save', async () => {
    const { bodyInput, server } = await renderEditor();

    await userEvent.type(bodyInput, ' {{nickname}');
    await pressSave();

    expect(screen.getByText(/^\{nickname\} can't be filled in/)).toBeOnTheScreen();
    expect(server.listRequests(UPDATE_TEMPLATE)).toEqual([]);
  });

  test('saves a new offset', async () => {
    const { server } = await renderEditor(
      buildTemplate({ trigger: 'pickupReminder', offsetHours: 24 }),
    );

    await userEvent.press(screen.getByRole('button', { name: 'Decrease Hours before pickup' }));
    await pressSave();

    expect(server.listRequests(UPDATE_TEMPLATE)[0].body).toMatchObject({ offsetHours: 23 });
  });

  test('shows the reason for a rejection and the text that is sent meanwhile', async () => {
    await renderEditor(
      buildTemplate({ body: '10% off', reviewStatus: 'rejected', reviewComment: 'Advertising' }),
    );

    expect(screen.getByRole('alert')).toHaveTextContent(/Advertising/);
    expect(screen.getByText('Hi Kim Seoyeon')).toBeOnTheScreen();
  });

  test('keeps unsaved text when a review ends', async () => {
    const { bodyInput, server, receiveEvent } = await renderEditor(
      buildTemplate({ reviewStatus: 'inReview' }),
    );
    await userEvent.type(bodyInput, '!');

    server.respond(LIST_TEMPLATES, buildTemplateList());
    await act(() => receiveEvent('template:changed', {}));

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(bodyInput).toHaveDisplayValue('Hi {customerName}!');
  });
});

describe('send log', () => {
  const failedLog = buildNotificationLog({
    status: 'failed',
    errorCode: 'invalid_number',
    canResend: true,
  });

  test('requests the chosen status', async () => {
    const { server } = renderLog();

    await userEvent.press(screen.getByRole('radio', { name: 'Failed' }));

    await waitFor(() =>
      expect(server.listRequests(LIST_LOGS).at(-1)?.params).toEqual({ status: 'failed' }),
    );
  });

  test('shows the sent text when an entry is pressed', async () => {
    renderLog();

    await userEvent.press(await screen.findByRole('button', { name: /Kim Seoyeon/ }));

    expect(screen.getByText('Hi Kim Seoyeon')).toBeOnTheScreen();
  });

  test('says why a resend was refused', async () => {
    renderLog([failedLog], { [RESEND]: buildErrorResponse(409, 'order_closed') });

    await userEvent.press(await screen.findByRole('button', { name: 'Resend' }));

    expect(await screen.findByText('The order is finished or cancelled.')).toBeOnTheScreen();
  });

  test('notes that a scheduled message is turned off', async () => {
    renderLog([buildNotificationLog({ status: 'queued', isScheduled: true })], {
      [LIST_TEMPLATES]: buildTemplateList(buildTemplate({ enabled: false })),
    });

    expect(await screen.findByText('This type of message is turned off.')).toBeOnTheScreen();
  });

  test('offers no resend when delivery is unknown', async () => {
    renderLog([{ ...failedLog, errorCode: 'delivery_unknown', canResend: false }]);

    expect(await screen.findByText(/It may have arrived/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend' })).not.toBeOnTheScreen();
  });
});
