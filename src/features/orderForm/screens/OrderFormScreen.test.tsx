import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import type { OrderForm } from '../../../api/generated';
import { buildMenuItem, buildShop } from '../../../testing/builders';
import { NO_RESPONSE, type FakeRequest } from '../../../testing/fakeServer';
import { buildBlocks, buildOrderForm, buildQuestion } from '../../../testing/formBuilders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { OrderFormScreen } from './OrderFormScreen';

const shop = buildShop();
const cake = buildMenuItem({ name: 'Heart cake' });
const lettering = buildQuestion({ label: 'Lettering', maxLength: 30 });

async function renderBuilder(values: Partial<OrderForm> = {}, responses = {}) {
  let form = buildOrderForm(values);
  const updateForm = (changes: Partial<OrderForm>) => (form = { ...form, ...changes });
  const view = renderWithProviders(<OrderFormScreen />, {
    shop,
    menuItems: [cake],
    responses: {
      'GET /order-form': () => form,
      'PUT /order-form/draft': ({ body }: FakeRequest) => updateForm({ draftBlocks: body.blocks }),
      'DELETE /order-form/draft': () => updateForm({ draftBlocks: null }),
      'POST /order-form/publish': ({ body }: FakeRequest) =>
        updateForm({ ...body, draftBlocks: null }),
      'PUT /order-form/pause': ({ body }: FakeRequest) => updateForm(body),
      ...responses,
    },
  });
  await screen.findByRole('button', { name: 'Add question' });
  return { ...view, getForm: () => form, updateForm };
}

async function startQuestion(label: string, buttonName = 'Add question') {
  await pressButton(buttonName);
  await userEvent.paste(await screen.findByLabelText('Question'), label);
}

test('saves a new question to the draft without publishing it', async () => {
  const { getForm } = await renderBuilder();

  await startQuestion('Lettering');
  await pressButton('Save');

  expect(await screen.findByText(/Draft saved/)).toBeOnTheScreen();
  expect(getForm()).toMatchObject({
    blocks: buildBlocks(),
    draftBlocks: buildBlocks({ ...lettering, id: expect.any(String) }),
  });
});

test('previews the draft instead of the published form', async () => {
  await renderBuilder({ draftBlocks: buildBlocks(lettering) });

  expect(within(screen.getByLabelText('Preview')).getByLabelText('Lettering')).toBeOnTheScreen();
});

test('requires a choice for a choice question', async () => {
  const { getForm } = await renderBuilder();
  await startQuestion('Colour');

  await userEvent.press(screen.getByRole('radio', { name: 'Single choice' }));
  await pressButton('Save');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getForm().draftBlocks).toBeNull();
});

test('refuses a repeated choice', async () => {
  await renderBuilder();
  await startQuestion('Colour');
  await userEvent.press(screen.getByRole('radio', { name: 'Checkboxes' }));

  await userEvent.paste(screen.getByLabelText('Choice 1'), 'Pink');
  await userEvent.paste(screen.getByLabelText('Choice 2'), 'Pink ');

  expect(await screen.findByText('This choice is already listed.')).toBeOnTheScreen();
});

test('requires a menu item for an item question', async () => {
  await renderBuilder();

  await startQuestion('Lettering', 'Add item question');
  await pressButton('Save');

  expect(await screen.findByText('Choose at least one menu item.')).toBeOnTheScreen();
});

test('keeps the typed question when saving fails', async () => {
  await renderBuilder({}, { 'PUT /order-form/draft': NO_RESPONSE });

  await startQuestion('Lettering');
  await pressButton('Save');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Lettering');
});

test('reorders a block without dragging', async () => {
  const { getForm } = await renderBuilder();

  await pressButton('Reorder Mobile number');
  await pressButton(/Move up/);

  await screen.findByText(/Draft saved/);
  expect(getForm().draftBlocks?.map(({ type }) => type)).toEqual([
    'menu',
    'pickup',
    'phone',
    'name',
  ]);
});

test('deletes a question after a confirmation', async () => {
  const { getForm } = await renderBuilder({ blocks: buildBlocks(lettering) });

  await pressButton(/Short text/);
  await pressButton('Delete question');
  await pressButton('Delete');

  await waitFor(() => expect(getForm().draftBlocks).toEqual(buildBlocks()));
});

test('publishes the draft', async () => {
  const { getForm } = await renderBuilder({ draftBlocks: buildBlocks(lettering) });

  await pressButton('Publish');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
  expect(getForm().blocks).toEqual(buildBlocks(lettering));
});

test('shows a draft that another device saved', async () => {
  const { updateForm, receiveChanges } = await renderBuilder();

  updateForm({ draftBlocks: buildBlocks(lettering) });
  act(() => {
    receiveChanges({ revision: 2 });
  });

  expect(await screen.findByRole('button', { name: 'Reorder Lettering' })).toBeOnTheScreen();
});

test('pauses orders with a notice', async () => {
  const { getForm } = await renderBuilder();

  await userEvent.press(screen.getByRole('switch', { name: 'Take orders' }));
  await userEvent.paste(await screen.findByLabelText('Notice for customers'), 'Back on Friday');
  await pressButton('Pause orders');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(getForm()).toMatchObject({ isPaused: true, pauseNotice: 'Back on Friday' });
});

test('copies the link while the form cannot be loaded', async () => {
  const { services } = renderWithProviders(<OrderFormScreen />, {
    shop,
    responses: { 'GET /order-form': NO_RESPONSE },
  });
  await screen.findByRole('button', { name: 'Try again' });

  await pressButton('Copy link');

  expect(await services.clipboard.getText()).toBe(shop.formUrl);
});

test('says that there is no preview while the form cannot be loaded', async () => {
  renderWithProviders(<OrderFormScreen />, { responses: { 'GET /order-form': NO_RESPONSE } });

  expect(await screen.findByText('No preview yet')).toBeOnTheScreen();
});

test.each([
  { hasMore: false, expectedCount: 1 },
  { hasMore: true, expectedCount: 0 },
])(
  'prompts for a menu item only once the menu has synced: %o',
  async ({ hasMore, expectedCount }) => {
    renderWithProviders(<OrderFormScreen />, {
      hasMore,
      menuItems: [],
      responses: { 'GET /order-form': buildOrderForm() },
    });
    await screen.findByRole('button', { name: 'Add question' });

    expect(screen.queryAllByText('Add an item to your menu')).toHaveLength(expectedCount);
  },
);

test('says that changes need a connection while offline', async () => {
  const { setOnline } = await renderBuilder();

  act(() => {
    setOnline(false);
  });

  expect(screen.getByText('Offline · form changes need a connection')).toBeOnTheScreen();
});
