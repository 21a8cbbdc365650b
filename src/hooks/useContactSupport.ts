import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useGetAccountQuery } from '../api/generated';
import { useShop } from '../store';
import { useCopyText } from './useCopyText';

/** Returns an action that e-mails the server's operator, or undefined if it has no address. */
export function useContactSupport(): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation();
  const { name, slug } = useShop();
  const copyText = useCopyText();
  const email = useGetAccountQuery().data?.supportEmail;
  if (!email) {
    return undefined;
  }

  const url = `mailto:${email}?subject=${encodeURIComponent(`${name} (${slug})`)}`;
  return {
    label: t('support.contact'),
    // openURL rejects on a device without a mail app.
    onPress: () =>
      Linking.openURL(url).catch(() => copyText(email, t('support.copied', { email }))),
  };
}
