import { v4 as createUuid } from 'uuid';

const RETRY_WINDOW_MS = 10 * 60_000;

/**
 * Remembers the key of the last unconfirmed write to each URL, so that submitting the same
 * form again after a lost response does not apply it twice.
 */
export function createIdempotencyKeys() {
  const unconfirmedWrites = new Map<string, { content: string; key: string; sentAt: number }>();

  return {
    getKey(url: string, content: string): string {
      const previous = unconfirmedWrites.get(url);
      const isRetry =
        previous?.content === content && Date.now() - previous.sentAt < RETRY_WINDOW_MS;
      const key = isRetry ? previous.key : createUuid();
      unconfirmedWrites.set(url, { content, key, sentAt: Date.now() });
      return key;
    },

    releaseKey(url: string): void {
      unconfirmedWrites.delete(url);
    },
  };
}
