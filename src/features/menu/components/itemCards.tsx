import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { DateTimeField } from '../../../components/form/fields';
import { MoneyField } from '../../../components/form/MoneyField';
import { OptionalStepperField } from '../../../components/form/OptionalStepperField';
import { PhotoField } from '../../../components/form/PhotoField';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { Pill } from '../../../components/Pill';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { toggleValue } from '../../../domain/selection';
import { useLayout } from '../../../hooks/useLayout';
import { useShop } from '../../../store';
import {
  ALLERGENS,
  MAX_DESCRIPTION_LENGTH,
  MAX_LEAD_DAYS,
  MAX_NAME_LENGTH,
  type MenuItemValues,
} from '../menuItemForm';

export function BasicsCard() {
  const { t } = useTranslation('menu');
  const { hasSidebar } = useLayout();

  return (
    <Card>
      <Row gap="lg" align="flex-start" wrap={!hasSidebar} justify="center">
        <PhotoField label={t('photo')} size={hasSidebar ? 156 : 132} />
        <Column gap="md" fill={hasSidebar} style={!hasSidebar && styles.fullWidth}>
          <TextField name="name" label={t('name')} characterLimit={MAX_NAME_LENGTH} />
          <MoneyField name="basePrice" label={t('basePrice')} />
        </Column>
      </Row>
      <TextField
        multiline
        isCompact
        name="description"
        label={t('description')}
        placeholder={t('descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </Card>
  );
}

export function AllergenCard() {
  const { t } = useTranslation('menu');
  const { value: allergens, onChange } = useFormField<MenuItemValues['allergens']>('allergens');

  return (
    <Card title={t('allergens.title')} description={t('allergens.description')}>
      <Row wrap>
        {ALLERGENS.map(allergen => {
          const isSelected = allergens.includes(allergen);
          return (
            <Pill
              key={allergen}
              role="checkbox"
              label={t(`allergens.${allergen}`)}
              isSelected={isSelected}
              onPress={() => onChange(toggleValue(allergens, allergen))}
            />
          );
        })}
      </Row>
    </Card>
  );
}

export function AvailabilityCard() {
  const { t } = useTranslation('menu');
  const shop = useShop();

  return (
    <Card title={t('availability.title')}>
      <OptionalStepperField
        name="leadDays"
        switchLabel={t('availability.hasLeadTime')}
        description={t('availability.shopLeadTime', { count: shop.leadDays })}
        stepperLabel={t('availability.leadDays')}
        defaultValue={shop.leadDays + 1}
        min={1}
        max={MAX_LEAD_DAYS}
      />
      <Divider />
      <Column>
        <Text>{t('availability.season')}</Text>
        <Text variant="footnote" color="secondaryText">
          {t('availability.seasonDescription')}
        </Text>
      </Column>
      <Row wrap gap="md" align="flex-start">
        {(['seasonStart', 'seasonEnd'] as const).map(name => (
          <DateTimeField
            key={name}
            isClearable
            mode="date"
            name={name}
            label={t(`availability.${name}`)}
            placeholder={t('availability.noLimit')}
            style={styles.date}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  date: { flexGrow: 1, flexBasis: 180 },
});
