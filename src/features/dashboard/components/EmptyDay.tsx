import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useCopyText } from '../../../hooks/useCopyText';
import { useShop } from '../../../store';
import { useSetupSteps } from '../hooks/useSetupSteps';
import { SetupChecklist } from './SetupChecklist';

export function EmptyDay() {
  const { t } = useTranslation('dashboard');
  const { formUrl } = useShop();
  const copyText = useCopyText();
  const steps = useSetupSteps();

  // The checklist replaces the button, because it has the same action and must fit on a phone.
  return steps ? (
    <>
      <EmptyState icon="calendar-clear-outline" title={t('empty.title')} />
      <SetupChecklist steps={steps} />
    </>
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.copyLink'),
        icon: 'link-outline',
        onPress: () => copyText(formUrl),
      }}
    />
  );
}
