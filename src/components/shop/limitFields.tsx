import { useTranslation } from 'react-i18next';

import { StepperField } from '../form/fields';
import { OptionalStepperField } from '../form/OptionalStepperField';

export const MAX_CAP = 9999;
export const DEFAULT_DAILY_CAP = 10;

export function LeadDaysField() {
  const { t } = useTranslation('shopSetup');
  return (
    <StepperField name="leadDays" label={t('leadDays')} hint={t('leadDaysHint')} min={0} max={30} />
  );
}

export function DailyCapField() {
  const { t } = useTranslation('shopSetup');
  return (
    <OptionalStepperField
      name="dailyCap"
      switchLabel={t('hasDailyCap')}
      description={t('dailyCapHint')}
      stepperLabel={t('dailyCap')}
      defaultValue={DEFAULT_DAILY_CAP}
      min={1}
      max={MAX_CAP}
    />
  );
}
