import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { z } from 'zod';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { pressButton } from '../../testing/userActions';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

async function renderDialog() {
  const onClose = jest.fn();
  renderWithProviders(
    <FormDialog
      isVisible
      title="Note"
      initialValues={{ note: '' }}
      schema={z.any()}
      onSubmit={jest.fn()}
      onClose={onClose}
    >
      <TextField name="note" label="Text" />
    </FormDialog>,
  );
  return { onClose, field: await screen.findByLabelText('Text') };
}

test('closes without a question when nothing was typed', async () => {
  const { onClose } = await renderDialog();

  await pressButton('Cancel');

  expect(onClose).toHaveBeenCalled();
});

test('closes with typed text only once it is discarded', async () => {
  const { onClose, field } = await renderDialog();
  await userEvent.type(field, 'Nut allergy');

  await pressButton('Cancel');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard changes');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('renders its question inside its own modal, as iOS requires', async () => {
  const { field } = await renderDialog();
  await userEvent.type(field, 'Nut allergy');

  await pressButton('Cancel');

  const [outerModal] = screen.UNSAFE_getAllByType(Modal);
  expect(await within(outerModal).findByText('Discard your changes?')).toBeOnTheScreen();
});
