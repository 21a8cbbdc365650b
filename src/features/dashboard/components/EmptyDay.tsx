import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatSeoulDate } from '../../../domain/dateFormat';
import type { SeoulDate } from '../../../domain/seoulTime';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLanguage } from '../../../i18n';
import { openSection } from '../../../navigation/openSection';
import { useShop } from '../../../store';
import { useNextPickupDate } from '../hooks/useNextPickupDate';
import { useSetupSteps } from '../hooks/useSetupSteps';
import { SetupChecklist } from './SetupChecklist';

export function EmptyDay({ date }: { date: SeoulDate }) {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const { formUrl } = useShop();
  const copyText = useCopyText();
  const steps = useSetupSteps();
  const nextDate = useNextPickupDate(date);

  const nextPickupAction: ButtonProps | undefined = nextDate
    ? {
        label: t('empty.nextPickup', { date: formatSeoulDate(nextDate, 'long', language) }),
        variant: 'tinted',
        onPress: () => openSection('Dashboard', { date: nextDate }),
      }
    : undefined;
  const copyLinkAction: ButtonProps = {
    label: t('empty.copyLink'),
    icon: 'link-outline',
    onPress: () => copyText(formUrl),
  };

  // The checklist replaces `copyLinkAction`, which it repeats, so that it fits on a phone.
  return steps ? (
    <>
      <EmptyState
        icon="calendar-clear-outline"
        title={t('empty.title')}
        action={nextPickupAction}
      />
      <SetupChecklist steps={steps} />
    </>
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('empty.title')}
      message={nextDate ? undefined : t('empty.message')}
      action={nextPickupAction ?? copyLinkAction}
    />
  );
}
