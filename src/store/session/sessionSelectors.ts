import type { RootState } from '../rootReducer';

/** `loadingShop` is a signed-in device that has no cache and has not reached the server yet. */
export type SessionStatus = 'loading' | 'signedOut' | 'loadingShop' | 'needsShop' | 'signedIn';

export function selectSessionStatus({ session, shop }: RootState): SessionStatus {
  if (session.isRestoring) {
    return 'loading';
  }
  if (!session.token) {
    return 'signedOut';
  }
  if (shop.record) {
    return 'signedIn';
  }
  return shop.isMissing ? 'needsShop' : 'loadingShop';
}

export const selectSessionEndReason = (state: RootState) => state.session.endReason;
