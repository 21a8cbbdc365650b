import { useTranslation } from 'react-i18next';

import { FieldError, SwitchField } from '../../../components/form/fields';
import { useFormField } from '../../../components/form/useFormField';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { toggleValue } from '../../../domain/selection';
import { selectMenuItems, useAppSelector } from '../../../store';

/** Chooses whether a question is asked once per order or for lines of certain items. */
export function MenuItemsField() {
  const { t } = useTranslation('orderForm');
  const menuItems = useAppSelector(selectMenuItems);
  const { value: isPerItem } = useFormField<boolean>('isPerItem');
  const { value: itemIds, onChange } = useFormField<string[]>('menuItemIds');

  const toggleItem = (itemId: string) => onChange(toggleValue(itemIds, itemId));

  return (
    <>
      <SwitchField
        name="isPerItem"
        label={t('editor.isPerItem')}
        description={t('editor.isPerItemDescription')}
      />
      {isPerItem && (
        <Row wrap>
          {menuItems.map(item => (
            <Pill
              key={item.id}
              role="checkbox"
              label={item.name}
              icon={itemIds.includes(item.id) ? 'checkmark' : undefined}
              isSelected={itemIds.includes(item.id)}
              onPress={() => toggleItem(item.id)}
            />
          ))}
        </Row>
      )}
      <FieldError name="menuItemIds" />
    </>
  );
}
