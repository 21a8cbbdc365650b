import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { Form } from './Form';
import { FormActionBar } from './FormActions';
import { TextField } from './TextField';
import { createTextSchema } from './validation';

const schema = z.object({ name: createTextSchema(5) });

function NameForm({ name = '', onSubmit = jest.fn() }) {
  return (
    <Form initialValues={{ name }} schema={schema} onSubmit={onSubmit}>
      <TextField name="name" label="Name" characterLimit={5} />
      <FormActionBar />
    </Form>
  );
}

async function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function rejectWith(code: string, fieldErrors = []) {
  return jest.fn().mockRejectedValue({ status: 422, code, message: code, fieldErrors });
}

test('submits trimmed text in composed form', async () => {
  const onSubmit = jest.fn();
  renderWithProviders(<NameForm onSubmit={onSubmit} />);

  await submitName(' 딸기케이크 '.normalize('NFD'));

  expect(onSubmit).toHaveBeenCalledWith({ name: '딸기케이크' }, expect.anything());
});

test('refuses text over the limit and shows its length', async () => {
  const onSubmit = jest.fn();
  renderWithProviders(<NameForm onSubmit={onSubmit} />);

  await submitName('Macaron');

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  expect(screen.getByText('7/5')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("shows the server's field error and keeps the input", async () => {
  const fieldError = { path: 'name', code: 'invalid_characters', message: '' };
  renderWithProviders(<NameForm onSubmit={rejectWith('invalid_fields', [fieldError])} />);

  await submitName('Tart');

  expect(await screen.findByText(/character that can't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tart');
});

test('shows a server error that belongs to no field of the form', async () => {
  const fieldError = { path: 'other', code: 'unknown_photo', message: '' };
  renderWithProviders(<NameForm onSubmit={rejectWith('invalid_fields', [fieldError])} />);

  await submitName('Tart');

  expect(await screen.findByText('Add the photo again.')).toBeOnTheScreen();
});

test('adopts a live update while there are no edits', async () => {
  renderWithProviders(<NameForm name="Cake" />);

  screen.rerender(<NameForm name="Tart" />);

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tart'));
});

test('keeps unsaved edits when a live update arrives', async () => {
  renderWithProviders(<NameForm name="Cake" />);
  await userEvent.type(screen.getByLabelText('Name'), 's');

  screen.rerender(<NameForm name="Tart" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cakes');
});

test('reports a failure that arrives after the form was left', async () => {
  let rejectSubmission;
  const onSubmit = () => new Promise((_, reject) => (rejectSubmission = reject));
  renderWithProviders(<NameForm onSubmit={onSubmit} />);
  await submitName('Tart');

  screen.rerender(<></>);
  await act(async () => rejectSubmission({ code: 'network_error' }));

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});
