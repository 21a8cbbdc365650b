import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../types';
import { ItemDateLimits } from './ItemDateLimits';
import styles from './Menu.module.css';

export function ItemDescription({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const allergens = item.allergens.map(allergen => t(`allergens.${allergen}`)).join(', ');
  return (
    <div className={styles.introduction}>
      {item.photoUrl && (
        // The list has already loaded the thumbnail, which shows until the photo arrives.
        <img
          src={item.photoUrl}
          alt=""
          className={styles.photo}
          style={{ backgroundImage: `url(${item.thumbnailUrl})` }}
        />
      )}
      {item.description && <p className="multiline">{item.description}</p>}
      {allergens && <p className="secondary">{t('menu.allergens', { allergens })}</p>}
      <ItemDateLimits item={item} />
    </div>
  );
}
