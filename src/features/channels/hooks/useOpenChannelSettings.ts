import { useLayout } from '../../../hooks/useLayout';
import { openSection } from '../../../navigation/openSection';
import { CHANNELS } from '../connectionState';

/** Returns a function that opens the Settings list, with the first channel beside it if it fits. */
export function useOpenChannelSettings() {
  const { isSplit } = useLayout();
  return () => openSection('Settings', { selectedId: isSplit ? CHANNELS[0] : undefined });
}
