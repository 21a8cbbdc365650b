import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services';

/** Returns undefined until the permission is known, and follows a change in the system settings. */
export function usePushPermission(): boolean | undefined {
  const { push } = useServices();
  const [isPermitted, setIsPermitted] = useState<boolean>();

  useEffect(() => {
    const readPermission = () => push.hasPermission().then(setIsPermitted);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push]);

  return isPermitted;
}
