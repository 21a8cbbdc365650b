import { AxiosError } from 'axios';

import { createApiClient } from './apiClient';

const CREATE_ORDER = { url: '/orders', method: 'POST', body: { customerName: 'Kim' } };
const NO_RESPONSE = null;

function createClient(...responses) {
  const sentHeaders = [];
  const onUnauthorized = jest.fn();
  const adapter = async config => {
    sentHeaders.push(config.headers);
    const next = responses.length > 0 ? responses.shift() : { status: 200, data: {} };
    const response = next && { headers: {}, config, ...next };
    if (!response || response.status >= 400) {
      throw new AxiosError('request failed', undefined, config, undefined, response);
    }
    return response;
  };
  const client = createApiClient({ baseUrl: '', getToken: () => 'token', onUnauthorized, adapter });
  const countKeys = () => new Set(sentHeaders.map(headers => headers['Idempotency-Key'])).size;
  return { ...client, sentHeaders, countKeys, onUnauthorized };
}

test('sends the bearer token', async () => {
  const client = createClient();

  await client.sendRequest({ url: '/shop' });

  expect(client.sentHeaders[0].Authorization).toBe('Bearer token');
});

test('a write retried after a lost response keeps its idempotency key', async () => {
  const client = createClient(NO_RESPONSE);

  await client.sendRequest(CREATE_ORDER);
  await client.sendRequest(CREATE_ORDER);

  expect(client.countKeys()).toBe(1);
});

test('a write changed after a lost response gets a new idempotency key', async () => {
  const client = createClient(NO_RESPONSE);

  await client.sendRequest(CREATE_ORDER);
  await client.sendRequest({ ...CREATE_ORDER, body: { customerName: 'Lee' } });

  expect(client.countKeys()).toBe(2);
});

test('a write repeated after a success gets a new idempotency key', async () => {
  const client = createClient();

  await client.sendRequest(CREATE_ORDER);
  await client.sendRequest(CREATE_ORDER);

  expect(client.countKeys()).toBe(2);
});

test('returns the field errors of a 422 response', async () => {
  const fieldErrors = [{ path: 'phone', code: 'invalid_phone', message: 'invalid phone' }];
  const client = createClient({ status: 422, data: { code: 'invalid', message: '', fieldErrors } });

  const { error } = await client.sendRequest(CREATE_ORDER);

  expect(error).toMatchObject({ status: 422, fieldErrors });
});

test.each([200, 401, 404])('an HTML page with status %i is a network error', async status => {
  const client = createClient({ status, data: '<html>', headers: { 'content-type': 'text/html' } });

  const { error } = await client.sendRequest(CREATE_ORDER);

  expect(error).toMatchObject({ status: 0, code: 'network_error' });
});

test('reports the token that got a 401', async () => {
  const client = createClient({ status: 401, data: { code: 'token_revoked', message: '' } });

  await client.sendRequest({ url: '/shop' });

  expect(client.onUnauthorized).toHaveBeenCalledWith('token', expect.anything());
});
