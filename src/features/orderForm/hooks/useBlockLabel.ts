import { useTranslation } from 'react-i18next';

import type { FormBlock } from '../../../api/generated';

export function useBlockLabel() {
  const { t } = useTranslation('orderForm');
  return ({ type, question }: FormBlock) =>
    type === 'question' ? question?.label ?? '' : t(`blocks.${type}`);
}
