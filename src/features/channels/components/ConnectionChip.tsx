import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import type { Tone } from '../../../theme';
import type { ConnectionState } from '../connectionState';

const TONES: Record<ConnectionState, Tone> = {
  connected: 'success',
  awaitingWebhook: 'warning',
  expired: 'danger',
  disconnected: 'neutral',
};

export function ConnectionChip({ state }: { state: ConnectionState }) {
  const { t } = useTranslation('channels');
  return <Chip tone={TONES[state]} label={t(`state.${state}`)} />;
}
