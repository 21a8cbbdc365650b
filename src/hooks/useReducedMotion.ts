import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The platform API is asynchronous. Caching its last result lets a component that animates on
// mount know the setting in its first render.
let isMotionReduced = false;

function subscribeToSetting(onChange: () => void) {
  const updateSetting = (isEnabled: boolean) => {
    isMotionReduced = isEnabled;
    onChange();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
