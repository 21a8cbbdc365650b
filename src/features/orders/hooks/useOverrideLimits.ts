import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import type { PickupSlot } from '../../../api/generated';
import { useConfirm } from '../../../components/dialog/useConfirm';

type PickupLimit = PickupSlot['limits'][number];

/** The editor sends a well-formed `pickupAt`, so any other error on it is a limit. */
function listViolatedLimits(error: unknown): PickupLimit[] {
  return toApiError(error)
    .fieldErrors.filter(({ path, code }) => path === 'pickupAt' && code !== 'out_of_range')
    .map(({ code }) => code as PickupLimit);
}

/**
 * Returns a function that sends `body` and, when the server names violated limits, warns and
 * sends it again with those overridden. It resolves to null when the owner declines.
 */
export function useOverrideLimits() {
  const { t } = useTranslation('orders');
  const confirm = useConfirm();
  // A retry after a lost response must repeat the overrides to get the same idempotency key.
  const limitsByBody = useRef(new Map<string, PickupLimit[]>()).current;

  return async function sendWithOverrides<Body, Result>(
    body: Body,
    sendRequest: (body: Body) => Promise<Result>,
  ): Promise<Result | null> {
    const bodyKey = JSON.stringify(body);
    try {
      return await sendRequest({ ...body, overriddenLimits: limitsByBody.get(bodyKey) });
    } catch (error) {
      const limits = listViolatedLimits(error);
      if (limits.length === 0) {
        throw error;
      }
      const bullet = limits.length > 1 ? '• ' : '';
      const isConfirmed = await confirm({
        title: t('override.title'),
        message: limits.map(limit => bullet + t(`limits.${limit}`)).join('\n'),
        confirmLabel: t('override.confirm'),
        cancelLabel: t('override.cancel'),
      });
      if (!isConfirmed) {
        return null;
      }
      limitsByBody.set(bodyKey, limits);
      return sendWithOverrides(body, sendRequest);
    }
  };
}
