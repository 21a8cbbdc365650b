import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormat } from '../../hooks/useFormat';
import type { MenuItem } from '../../types';
import { calculateStartingPrice } from '../cart';
import { ItemDateLimits } from './ItemDateLimits';
import styles from './Menu.module.css';

export function MenuRow({ item, onAdd }: { item: MenuItem; onAdd: () => void }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const price = formatWon(calculateStartingPrice(item));
  const hasVariablePrice = item.optionGroups.some(group =>
    group.choices.some(choice => choice.priceDelta !== 0),
  );

  return (
    <div className={styles.row}>
      <Thumbnail url={item.thumbnailUrl} size={100} />
      <div className={styles.details}>
        <h3>{item.name}</h3>
        {item.description && <p className={styles.description}>{item.description}</p>}
        <ItemDateLimits item={item} />
        <div className={styles.purchase}>
          <p>{hasVariablePrice ? t('menu.fromPrice', { price }) : price}</p>
          <Button
            variant="pill"
            aria-label={t('menu.addItem', { itemName: item.name })}
            onClick={onAdd}
          >
            {t('menu.add')}
          </Button>
        </div>
      </div>
    </div>
  );
}
