import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useGetSlugAvailabilityQuery } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { translateErrorCode } from '../../i18n';
import { useServices } from '../../services';
import { palette } from '../../theme';
import { Chip } from '../Chip';
import { TextField } from '../form/TextField';
import { useFormField } from '../form/useFormField';
import { slugSchema } from './shopSchemas';

/** The form's `slug` value, checked against other shops as it is typed. */
export function SlugField({ currentSlug }: { currentSlug?: string }) {
  const { t } = useTranslation('shopSetup');
  const { apiUrl } = useServices().config;
  const { value } = useFormField<string>('slug');
  const slug = slugSchema.safeParse(value).data;
  const needsCheck = slug !== undefined && slug !== currentSlug;

  const debouncedSlug = useDebouncedValue(slug);
  const isTyping = slug !== debouncedSlug;
  const { currentData, isFetching } = useGetSlugAvailabilityQuery(
    needsCheck && !isTyping ? { slug } : skipToken,
  );
  const isChecking = needsCheck && (isTyping || isFetching);
  const isAvailable = needsCheck && !isChecking ? currentData?.available : undefined;

  const link = `${apiUrl.replace(/^https?:\/\//, '')}/s/${slug ?? t('slugPlaceholder')}`;
  const breaksOldLink = needsCheck && currentSlug !== undefined;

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
