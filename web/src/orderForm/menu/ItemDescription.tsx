import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../types';
import { ItemDateLimits } from './ItemDateLimits';

export function ItemDescription({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const allergens = item.allergens.map(allergen => t(`allergens.${allergen}`)).join(', ');
  return (
    <div>
      {item.description && <p className="multiline">{item.description}</p>}
      {allergens && <p className="secondary">{t('menu.allergens', { allergens })}</p>}
      <ItemDateLimits item={item} />
    </div>
  );
}
