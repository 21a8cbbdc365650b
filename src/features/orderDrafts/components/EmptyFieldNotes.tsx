import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { OrderPrefill } from '../../../navigation/routes';

/** Says why a field that the customer wrote about was left empty. */
export function EmptyFieldNotes({ emptyFields = [] }: Pick<OrderPrefill, 'emptyFields'>) {
  const { t } = useTranslation('drafts');
  return emptyFields.map(({ field, reason }) => (
    <Banner
      key={field}
      isInset
      tone="warning"
      message={t('leftEmpty', { field: t(`fields.${field}`), reason: t(`reasons.${reason}`) })}
    />
  ));
}
