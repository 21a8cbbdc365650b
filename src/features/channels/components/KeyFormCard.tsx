import type { FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { z } from 'zod';

import { toApiError } from '../../../api/errors';
import { useConnectChannelMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GuideSteps } from '../../../components/GuideSteps';
import { Form } from '../../../components/form/Form';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useContactSupport } from '../../../hooks/useContactSupport';
import type { KeyChannel } from '../connectionState';

const NAVER_PARTNER_CENTER_URL = 'https://partner.talk.naver.com/';
const MAX_KEY_LENGTH = 256;
const KEY_ERROR_CODES = ['channel_credential_rejected', 'channel_account_taken'] as const;

const schema = z.object({ key: createTextSchema(MAX_KEY_LENGTH) });

type KeyValues = z.infer<typeof schema>;

export function KeyFormCard({ channel, title }: { channel: KeyChannel; title: string }) {
  const { t } = useTranslation(['channels', 'errors']);
  const [connectChannel] = useConnectChannelMutation();
  const contactSupport = useContactSupport();

  const handleSubmit = async ({ key }: KeyValues, { setFieldError }: FormikHelpers<KeyValues>) => {
    try {
      await connectChannel({ channelKey: { channel, key } }).unwrap();
    } catch (error) {
      const keyErrorCode = KEY_ERROR_CODES.find(code => code === toApiError(error).code);
      if (!keyErrorCode) {
        throw error;
      }
      setFieldError('key', t(`errors:${keyErrorCode}`));
      return false;
    }
    showToast({ message: t('keySaved') });
    return true;
  };

  return (
    <Form initialValues={{ key: '' }} schema={schema} onSubmit={handleSubmit}>
      <Card title={title}>
        <GuideSteps steps={t(`${channel}.steps`, { returnObjects: true })} />
        {channel === 'kakao' && contactSupport && (
          <Button variant="link" icon="mail-outline" {...contactSupport} style={styles.link} />
        )}
        {channel === 'naver' && (
          <Button
            variant="link"
            icon="open-outline"
            label={t('naver.openPartnerCenter')}
            onPress={() => Linking.openURL(NAVER_PARTNER_CENTER_URL).catch(showErrorToast)}
            style={styles.link}
          />
        )}
        <TextField
          name="key"
          label={t(`${channel}.keyLabel`)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          submitsOnReturn
        />
        <FormError />
        <SubmitButton label={t('connect')} />
      </Card>
    </Form>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
