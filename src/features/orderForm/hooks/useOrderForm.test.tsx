import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { api } from '../../../api/generated';
import { createTestDevice } from '../../../testing/createTestDevice';
import { buildBlocks, buildOrderForm, buildQuestion } from '../../../testing/formBuilders';
import { useOrderForm } from './useOrderForm';

jest.useFakeTimers();

test('returns the last fetched form after a restart without a network', async () => {
  const form = buildOrderForm({ blocks: buildBlocks(buildQuestion()) });
  const device = createTestDevice();
  device.server.respond('GET /order-form', form);
  await device.signIn();
  await device.dispatch(api.endpoints.getOrderForm.initiate());
  await device.setOnline(false);
  await device.restart();

  const { result } = renderHook(useOrderForm, {
    wrapper: ({ children }) => <Provider store={device.store}>{children}</Provider>,
  });

  expect(result.current.form).toEqual(form);
});
