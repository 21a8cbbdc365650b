import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Question } from '../../api/generated';
import { selectIsUploading } from '../../api/uploads';
import type { AnswerValue } from '../../domain/questions';
import { buildShop } from '../../testing/builders';
import { createTestServices } from '../../testing/createTestServices';
import { buildErrorResponse } from '../../testing/fakeServer';
import { buildQuestion } from '../../testing/formBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { QuestionInput } from './QuestionInput';

const choices = ['Candles', 'Knife'];

function renderQuestion(values: Partial<Question>, value?: AnswerValue, uploadResponse?: unknown) {
  const onChange = jest.fn();
  const services = createTestServices();
  services.imagePicker.pickImage = async () => ({
    status: 'picked',
    image: { uri: 'file:///cake.jpg', name: 'cake.jpg', type: 'image/jpeg' },
  });
  const { store } = renderWithProviders(
    <QuestionInput question={buildQuestion(values)} value={value} onChange={onChange} />,
    { shop: buildShop(), services, responses: { 'POST /media': uploadResponse } },
  );
  return { onChange, store };
}

async function pickPhoto() {
  await userEvent.press(screen.getByRole('button', { name: /Add a photo/ }));
  await userEvent.press(await screen.findByRole('button', { name: /Choose from library/ }));
}

test('replaces the pick of a single-choice question', async () => {
  const { onChange } = renderQuestion({ type: 'single', choices }, 'Candles');

  await userEvent.press(screen.getByRole('radio', { name: /Knife/ }));

  expect(onChange).toHaveBeenCalledWith('Knife');
});

test('adds to the picks of a checkbox question', async () => {
  const { onChange } = renderQuestion({ type: 'checkbox', choices }, ['Candles']);

  await userEvent.press(screen.getByRole('checkbox', { name: /Knife/ }));

  expect(onChange).toHaveBeenCalledWith(['Candles', 'Knife']);
});

test('shows a stored choice that the form no longer offers', () => {
  renderQuestion({ type: 'single', choices }, 'Sparkler');

  expect(screen.getByRole('radio', { name: /Sparkler/ })).toBeChecked();
});

test('reports a picked date', async () => {
  const { onChange } = renderQuestion({ type: 'date', label: 'Birthday' });

  await userEvent.press(screen.getByRole('button', { name: /Birthday/ }));
  fireEvent.changeText(screen.getByLabelText('Picker'), '1965-03-02');

  expect(onChange).toHaveBeenCalledWith('1965-03-02');
});

test('appends the id of an uploaded photo', async () => {
  const { onChange } = renderQuestion({ type: 'photo' }, ['photo-1'], { id: 'photo-2' });

  await pickPhoto();

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['photo-1', 'photo-2']));
});

test('shows a failed upload and keeps the answer', async () => {
  const { onChange } = renderQuestion(
    { type: 'photo' },
    [],
    buildErrorResponse(429, 'rate_limited'),
  );

  await pickPhoto();

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('reports an unfinished upload, so that a form can hold back saving', async () => {
  const { store } = renderQuestion({ type: 'photo' }, [], new Promise(() => {}));

  await pickPhoto();

  await waitFor(() => expect(selectIsUploading(store.getState())).toBe(true));
});

test('a short text takes line breaks, as on the order page', () => {
  renderQuestion({ type: 'shortText' }, '');

  expect(screen.getByLabelText('Lettering')).toHaveProp('multiline', true);
});
