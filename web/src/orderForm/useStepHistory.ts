import { useEffect, useState } from 'react';

interface Position {
  stepIndex: number;
  isSheetOpen: boolean;
}

const getPosition = (): Position => history.state ?? { stepIndex: 0, isSheetOpen: false };

/**
 * Keeps one history entry per step and one for the option sheet, so that the browser's back button
 * steps back and a reload returns to the same step. Clamps the step to `maxStepIndex`.
 */
export function useStepHistory(maxStepIndex: number) {
  const [position, setPosition] = useState(getPosition);
  const excessStepCount = position.isSheetOpen ? 0 : Math.max(position.stepIndex - maxStepIndex, 0);

  useEffect(() => {
    history.scrollRestoration = 'manual';
    const handlePopState = () => setPosition(getPosition());
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, []);

  useEffect(() => {
    if (excessStepCount > 0) {
      history.go(-excessStepCount);
    }
  }, [excessStepCount]);

  const pushPosition = (nextPosition: Position) => {
    history.pushState(nextPosition, '');
    setPosition(nextPosition);
  };

  return {
    stepIndex: position.stepIndex - excessStepCount,
    isSheetOpen: position.isSheetOpen,
    isReturningToInvalidStep: excessStepCount > 0,
    goToNextStep: () => pushPosition({ stepIndex: position.stepIndex + 1, isSheetOpen: false }),
    returnToStep: (stepIndex: number) => history.go(stepIndex - position.stepIndex),
    openSheet: () => pushPosition({ ...position, isSheetOpen: true }),
    closeSheet: () => {
      // The state changes now, so that a second tap cannot go back twice.
      setPosition({ ...position, isSheetOpen: false });
      history.back();
    },
  };
}
