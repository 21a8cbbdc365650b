import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../../../api/generated';
import { Chip } from '../../../../components/Chip';
import { Sheet } from '../../../../components/dialog/Dialog';
import { Icon } from '../../../../components/Icon';
import { RemoteImage } from '../../../../components/RemoteImage';
import { SearchField } from '../../../../components/SearchField';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatWon } from '../../../../domain/money';
import { containsText } from '../../../../domain/text';
import { useLanguage } from '../../../../i18n';

const MIN_SEARCHABLE_ITEM_COUNT = 9;

interface MenuItemPickerProps {
  isVisible: boolean;
  menuItems: MenuItem[];
  onPick(item: MenuItem): void;
  onClose(): void;
}

/** Lists inactive items too, last, because the owner may sell what the order page hides. */
export function MenuItemPicker({ menuItems, onPick, ...sheetProps }: MenuItemPickerProps) {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const matchingItems = menuItems
    .filter(item => containsText(item.name, query))
    .sort((first, second) => Number(second.active) - Number(first.active));

  return (
    <Sheet title={t('editor.addItem')} onHidden={() => setQuery('')} {...sheetProps}>
      {menuItems.length >= MIN_SEARCHABLE_ITEM_COUNT && (
        <SearchField
          isOutlined
          placeholder={t('editor.searchMenu')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingItems.length === 0 && <Text color="secondaryText">{t('common:noResults')}</Text>}
      {matchingItems.map(item => (
        <Touchable key={item.id} onPress={() => onPick(item)}>
          <Row gap="md">
            <RemoteImage path={item.thumbnailUrl} size={56} />
            <Column fill>
              <Text variant="row">{item.name}</Text>
              <Text variant="small" color="secondaryText">
                {formatWon(item.basePrice, language)}
              </Text>
            </Column>
            {!item.active && (
              <Column>
                <Chip label={t('editor.inactiveItem')} />
              </Column>
            )}
            <Icon name="add-circle" size={28} color="accent" />
          </Row>
        </Touchable>
      ))}
    </Sheet>
  );
}
