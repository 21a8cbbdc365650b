import { screen } from '@testing-library/react-native';

import { buildOrder } from '../../../testing/builders';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { pressButton } from '../../../testing/userActions';
import { OverduePickupsBanner } from './OverduePickupsBanner';

const TODAY = '2027-01-11';

const buildOrderOn = (date: string, status: string) =>
  buildOrder({ status, pickupAt: `${date}T14:00:00+09:00` });

function renderBanner(orders, selectedDate = TODAY) {
  const onSelectDate = jest.fn();
  renderWithProviders(
    <OverduePickupsBanner selectedDate={selectedDate} onSelectDate={onSelectDate} />,
    { orders },
  );
  return onSelectDate;
}

test('counts the unfinished orders of the last seven days only', async () => {
  renderBanner([
    buildOrderOn('2027-01-03', 'ready'),
    buildOrderOn('2027-01-04', 'ready'),
    buildOrderOn('2027-01-10', 'confirmed'),
    buildOrderOn('2027-01-10', 'pickedUp'),
    buildOrderOn(TODAY, 'ready'),
  ]);

  expect(await screen.findByText('2 orders are past their pickup day.')).toBeOnTheScreen();
});

test('leads to the earliest day', async () => {
  const onSelectDate = renderBanner([
    buildOrderOn('2027-01-10', 'ready'),
    buildOrderOn('2027-01-08', 'ready'),
  ]);

  await pressButton('Show');

  expect(onSelectDate).toHaveBeenCalledWith('2027-01-08');
});

test('is hidden while that day is selected', () => {
  renderBanner([buildOrderOn('2027-01-08', 'ready')], '2027-01-08');

  expect(screen.queryByText(/pickup day/)).toBeNull();
});
