import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { PhotoField } from '../../../components/form/PhotoField';
import { PhoneField, TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import {
  MAX_SHOP_NAME_LENGTH,
  shopNameSchema,
  shopPhoneSchema,
  slugSchema,
} from '../../../components/shop/shopSchemas';
import { SlugField } from '../../../components/shop/SlugField';
import { Column } from '../../../components/Stack';
import { formatPhone } from '../../../domain/phone';
import { useLayout } from '../../../hooks/useLayout';
import { useShop } from '../../../store';
import { ShopForm } from './ShopForm';

const MAX_ADDRESS_LENGTH = 200;
const MAX_PARAGRAPH_LENGTH = 500;

const schema = z.object({
  name: shopNameSchema,
  phone: shopPhoneSchema,
  slug: slugSchema,
  photoId: z.string().nullable(),
  address: createTextSchema(MAX_ADDRESS_LENGTH, { isOptional: true }),
  introduction: createTextSchema(MAX_PARAGRAPH_LENGTH, { isOptional: true }),
  notice: createTextSchema(MAX_PARAGRAPH_LENGTH, { isOptional: true }),
});

export function ShopProfilePane() {
  const { t } = useTranslation(['settings', 'shopSetup']);
  const { hasSidebar } = useLayout();
  const shop = useShop();
  const { name, phone, slug, photoId, photoUrl, address, introduction, notice } = shop;

  return (
    <ShopForm
      title={t('profile.title')}
      initialValues={{
        name,
        phone: formatPhone(phone),
        slug,
        photoId,
        photoUrl,
        address,
        introduction,
        notice,
      }}
      schema={schema}
    >
      <Card>
        <Column gap="lg" style={hasSidebar && styles.besidePhoto}>
          <Column align="center">
            <PhotoField label={t('profile.photo')} size={hasSidebar ? 156 : 112} />
          </Column>
          <Column fill={hasSidebar} gap="md">
            <TextField
              name="name"
              label={t('shopSetup:name')}
              characterLimit={MAX_SHOP_NAME_LENGTH}
            />
            <PhoneField name="phone" label={t('shopSetup:phone')} placeholder="02-123-4567" />
          </Column>
        </Column>
        <TextField
          name="address"
          label={t('profile.address')}
          characterLimit={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
        />
        <SlugField shop={shop} />
      </Card>
      <Card title={t('profile.orderPageSection')}>
        <TextField
          multiline
          name="introduction"
          label={t('profile.introduction')}
          placeholder={t('profile.introductionPlaceholder')}
          characterLimit={MAX_PARAGRAPH_LENGTH}
        />
        <TextField
          multiline
          name="notice"
          label={t('profile.notice')}
          placeholder={t('profile.noticePlaceholder')}
          characterLimit={MAX_PARAGRAPH_LENGTH}
        />
      </Card>
    </ShopForm>
  );
}

const styles = StyleSheet.create({
  besidePhoto: { flexDirection: 'row' },
});
