import { useDebouncedValue } from './useDebouncedValue';

const DOUBLE_TAP_MS = 500;

/**
 * Returns true for a moment after `target` changes. A button that takes the position of the one
 * just pressed is disabled meanwhile, so that a double tap does not press both.
 */
export function useDoubleTapGuard(target: string | undefined): boolean {
  return useDebouncedValue(target, DOUBLE_TAP_MS) !== target;
}
