import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { z } from 'zod';

import { useCreateShopMutation, type WeeklyHours } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Form } from '../../../components/form/Form';
import { FormActionBar } from '../../../components/form/FormActions';
import { DailyCapField, LeadDaysField } from '../../../components/shop/limitFields';
import { PhoneField, TextField } from '../../../components/form/TextField';
import { GradientHeader } from '../../../components/GradientHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { SettingsRow } from '../../../components/SettingsRow';
import {
  MAX_SHOP_NAME_LENGTH,
  shopNameSchema,
  shopPhoneSchema,
  slugSchema,
  weeklyHoursSchema,
} from '../../../components/shop/shopSchemas';
import { SlugField } from '../../../components/shop/SlugField';
import { DEFAULT_HOURS, WeeklyHoursField } from '../../../components/shop/WeeklyHoursField';
import { Column } from '../../../components/Stack';
import { useLayout } from '../../../hooks/useLayout';
import { useLanguage } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { useSignOut } from '../../auth/hooks/useSignOut';

const schema = z.object({
  name: shopNameSchema,
  phone: shopPhoneSchema,
  slug: slugSchema,
  hours: weeklyHoursSchema,
  leadDays: z.int(),
  dailyCap: z.int().nullable(),
});

const OPEN_EVERY_DAY = Object.fromEntries(
  [0, 1, 2, 3, 4, 5, 6].map(weekday => [weekday, DEFAULT_HOURS]),
) as WeeklyHours;

const INITIAL_VALUES: z.input<typeof schema> = {
  name: '',
  phone: '',
  slug: '',
  hours: OPEN_EVERY_DAY,
  leadDays: 2,
  dailyCap: null,
};

export function ShopSetupScreen() {
  const { t } = useTranslation(['shopSetup', 'auth']);
  const language = useLanguage();
  const { hasSidebar } = useLayout();
  const requestSignOut = useSignOut();
  const [createShop] = useCreateShopMutation();

  return (
    <Form
      initialValues={INITIAL_VALUES}
      schema={schema}
      onSubmit={values => createShop({ shopInput: { ...values, language } }).unwrap()}
      warnsBeforeDiscard={false}
    >
      <StatusBar barStyle="light-content" />
      <GradientHeader
        title={t('title')}
        actions={
          <Button
            isCompact
            variant="gradientTile"
            label={t('auth:signOut.action')}
            onPress={requestSignOut}
          />
        }
      />
      <ScrollPane contentContainerStyle={hasSidebar && styles.twoColumns}>
        <Column gap="md" fill={hasSidebar}>
          <SettingsRow
            icon="storefront-outline"
            title={t('introduction')}
            subtitle={t('introductionHint')}
          />
          <Card title={t('shopSection')}>
            <TextField name="name" label={t('name')} characterLimit={MAX_SHOP_NAME_LENGTH} />
            <PhoneField
              name="phone"
              label={t('phone')}
              placeholder="02-123-4567"
              hint={t('phoneHint')}
              autoComplete="tel"
            />
            <SlugField />
          </Card>
        </Column>
        <Column gap="md" fill={hasSidebar}>
          <Card title={t('hours.title')} description={t('hours.description')}>
            <WeeklyHoursField name="hours" />
          </Card>
          <Card title={t('limitsSection')}>
            <LeadDaysField />
            <Divider />
            <DailyCapField />
          </Card>
        </Column>
      </ScrollPane>
      <FormActionBar submitLabel={t('submit')} isDiscardHidden />
    </Form>
  );
}

const styles = StyleSheet.create({
  twoColumns: { maxWidth: 2 * sizes.formWidth, flexDirection: 'row', gap: spacing.lg },
});
