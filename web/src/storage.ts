/** localStorage access that tolerates browsers which block it or have no quota left. */

export function readStoredValue<Value>(key: string): Value | null {
  try {
    return JSON.parse(localStorage.getItem(key) ?? 'null');
  } catch {
    return null;
  }
}

/** A `value` of null removes the key. */
export function writeStoredValue(key: string, value: unknown): void {
  try {
    if (value === null) {
      localStorage.removeItem(key);
    } else {
      localStorage.setItem(key, JSON.stringify(value));
    }
  } catch {
    // The page keeps working from memory; only a reload loses the value.
  }
}
