import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '../../../testing/createTestServices';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { EmptyDay } from './EmptyDay';

const DATE = '2027-01-11';

const findShareStep = () => screen.findByRole('button', { name: 'Share your order form' });
const findDoneShareStep = () =>
  screen.findByRole('button', { name: 'Share your order form, done' });

test('copying the link completes its checklist step', async () => {
  renderWithProviders(<EmptyDay date={DATE} />);

  await userEvent.press(await findShareStep());

  expect(await findDoneShareStep()).toBeOnTheScreen();
});

test('the completed step is restored from storage', async () => {
  renderWithProviders(<EmptyDay date={DATE} />);
  await userEvent.press(await findShareStep());

  screen.rerender(<EmptyDay key="remounted" date={DATE} />);

  expect(await findDoneShareStep()).toBeOnTheScreen();
});

test('a failed copy leaves the step open', async () => {
  const clipboard = { setText: () => Promise.reject(new Error('clipboard is unavailable')) };
  renderWithProviders(<EmptyDay date={DATE} />, { services: createTestServices({ clipboard }) });

  await userEvent.press(await findShareStep());

  expect(await findShareStep()).toBeOnTheScreen();
});
