import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { Form } from './Form';
import { MoneyField } from './MoneyField';

function renderField({ isSigned = false, amount = null } = {}) {
  let latestAmount;
  renderWithProviders(
    <Form initialValues={{ amount }} schema={z.any()} onSubmit={jest.fn()}>
      {({ values }) => {
        latestAmount = values.amount;
        return <MoneyField name="amount" label="Price" isSigned={isSigned} />;
      }}
    </Form>,
  );
  return { field: screen.getByLabelText('Price'), getAmount: () => latestAmount };
}

test('groups digits as they are typed', async () => {
  const { field, getAmount } = renderField();

  await userEvent.type(field, '32000');

  expect(field).toHaveDisplayValue('₩32,000');
  expect(getAmount()).toBe(32_000);
});

test.each([
  ['32,000원', 32_000],
  ['', null],
  ['1.5', 500],
  ['-2000', 500],
])('pasting %j over 500 gives %j', async (text, expected) => {
  const { field, getAmount } = renderField({ amount: 500 });

  await userEvent.paste(field, text);

  expect(getAmount()).toBe(expected);
});

test('applies a minus sign that was chosen before the digits', async () => {
  const { field, getAmount } = renderField({ isSigned: true });

  await userEvent.press(screen.getByRole('button', { name: /surcharge and discount/ }));
  await userEvent.type(field, '2000');

  expect(getAmount()).toBe(-2000);
});
