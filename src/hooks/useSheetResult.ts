import { useRef } from 'react';

/** Delivers a sheet's result after it has closed: iOS cannot navigate or focus before that. */
export function useSheetResult<Result>(onClose: () => void, onResult: (result: Result) => void) {
  const pendingResult = useRef<Result>(undefined);
  return {
    closeWithResult(result: Result) {
      pendingResult.current = result;
      onClose();
    },
    onHidden() {
      if (pendingResult.current !== undefined) {
        onResult(pendingResult.current);
        pendingResult.current = undefined;
      }
    },
  };
}
