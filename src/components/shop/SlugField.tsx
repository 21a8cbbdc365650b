import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useGetSlugAvailabilityQuery, type Shop } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { translateErrorCode } from '../../i18n';
import { useServices } from '../../services';
import { palette } from '../../theme';
import { Chip } from '../Chip';
import { TextField } from '../form/TextField';
import { useFormField } from '../form/useFormField';
import { slugSchema } from './shopSchemas';

/** The form's `slug` value, checked against other shops as it is typed. */
export function SlugField({ shop }: { shop?: Shop }) {
  const { t } = useTranslation('shopSetup');
  const { apiUrl } = useServices().config;
  const { value } = useFormField<string>('slug');
  const slug = slugSchema.safeParse(value).data;
  const needsCheck = slug !== undefined && slug !== shop?.slug;

  const debouncedSlug = useDebouncedValue(slug);
  const isTyping = slug !== debouncedSlug;
  const { currentData, isFetching } = useGetSlugAvailabilityQuery(
    needsCheck && !isTyping ? { slug } : skipToken,
  );
  const isChecking = needsCheck && (isTyping || isFetching);
  const isAvailable = needsCheck && !isChecking ? currentData?.available : undefined;

  const host = (shop?.formUrl ?? apiUrl).split('/')[2];
  const link = `${host}/s/${slug ?? t('slugPlaceholder')}`;
  const breaksOldLink = needsCheck && shop !== undefined;

  return (
    <TextField
      name="slug"
      label={t('slug')}
      placeholder={t('slugPlaceholder')}
      hint={t(breaksOldLink ? 'slugChangeHint' : 'slugHint', { link })}
      error={isAvailable === false ? translateErrorCode('slug_taken') : undefined}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        isChecking ? (
          <ActivityIndicator color={palette.accent} />
        ) : (
          isAvailable && <Chip tone="success" icon="checkmark" label={t('slugAvailable')} />
        )
      }
    />
  );
}
