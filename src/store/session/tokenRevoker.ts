import type { ApiClient } from '../../api/apiClient';
import { isRetryableError } from '../../api/errors';
import type { TokenStore } from '../../services';
import { createRetryingTask } from '../retryingTask';

/** Revokes the tokens of signed-out sessions, and keeps each until the server has responded. */
export function createTokenRevoker(apiClient: ApiClient, store: TokenStore) {
  let tokens: string[] = [];

  // Without the keychain, the retries still last until the app is closed.
  const saveTokens = () =>
    (tokens.length > 0 ? store.setToken(tokens.join(' ')) : store.clearToken()).catch(() => {});

  const task = createRetryingTask(async () => {
    for (const token of tokens) {
      const { error } = await apiClient.sendRequest({ url: '/auth/logout', method: 'POST', token });
      if (error && isRetryableError(error)) {
        return false;
      }
      tokens = tokens.filter(other => other !== token);
      await saveTokens();
    }
    return true;
  });

  return {
    /** Continues with the tokens that an earlier launch could not revoke. */
    async resume(): Promise<void> {
      const storedTokens = await store.getToken().catch(() => null);
      tokens = storedTokens?.split(' ') ?? [];
      task.run();
    },
    /** Resolves once `token` is stored, without waiting for the network. */
    async revokeToken(token: string): Promise<void> {
      tokens = [...tokens, token];
      await saveTokens();
      task.run();
    },
    stop: task.stop,
  };
}

export type TokenRevoker = ReturnType<typeof createTokenRevoker>;
