import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDeleteAccountMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Form } from '../../../components/form/Form';
import { FormError, SubmitButton } from '../../../components/form/FormActions';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { normalizeText } from '../../../domain/text';
import { signOut, useAppDispatch, useShop } from '../../../store';
import { ExportAllOrdersCard } from '../../sales/components/ExportAllOrdersCard';

const CONSEQUENCES = [
  { key: 'orders', icon: 'receipt-outline' },
  { key: 'conversations', icon: 'chatbubbles-outline' },
  { key: 'menu', icon: 'ice-cream-outline' },
  { key: 'messages', icon: 'notifications-outline' },
] as const;

export function DeleteAccountPane() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { name } = useShop();
  const [deleteAccount] = useDeleteAccountMutation();
  const matchesShopName = (text: string) => normalizeText(text) === name;
  const schema = z.object({
    confirmation: z.string().refine(matchesShopName, t('deleteAccount.mismatch')),
  });

  const handleSubmit = async () => {
    await deleteAccount().unwrap();
    await dispatch(signOut());
    showToast({ message: t('deleteAccount.deleted') });
  };

  return (
    <Form
      initialValues={{ confirmation: '' }}
      schema={schema}
      onSubmit={handleSubmit}
      warnsBeforeDiscard={false}
    >
      {({ values }) => (
        <>
          <PaneHeader title={t('deleteAccount.title')} />
          <ScrollPane>
            <Banner isInset tone="warning" message={t('deleteAccount.warning')} />
            <Card title={t('deleteAccount.consequencesTitle')}>
              {CONSEQUENCES.map(({ key, icon }) => (
                <Row key={key} gap="md">
                  <Icon name={icon} size={20} color="secondaryText" />
                  <Column fill>
                    <Text>{t(`deleteAccount.consequences.${key}`)}</Text>
                  </Column>
                </Row>
              ))}
            </Card>
            <ExportAllOrdersCard />
            <Card title={t('deleteAccount.confirmTitle')}>
              <TextField
                name="confirmation"
                label={t('deleteAccount.field')}
                hint={t('deleteAccount.hint', { name })}
                autoCapitalize="none"
                autoCorrect={false}
              />
              <FormError />
              <SubmitButton
                variant="danger"
                label={t('deleteAccount.submit')}
                disabled={!matchesShopName(values.confirmation)}
              />
            </Card>
          </ScrollPane>
        </>
      )}
    </Form>
  );
}
