import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { useActionMenu } from '../../../components/dialog/useActionMenu';
import { IconButton } from '../../../components/IconButton';
import { PaneHeader } from '../../../components/PaneHeader';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { CustomerFormDialog } from '../../customers/components/CustomerFormDialog';
import { useChatCustomer } from '../hooks/useChatCustomer';
import { MergePicker } from './MergePicker';

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation(['inbox', 'orders', 'common']);
  const navigation = useNavigation();
  const { hasSidebar } = useLayout();
  const showActionMenu = useActionMenu();
  const [activeDialog, setActiveDialog] = useState<'rename' | 'merge'>();
  const { customer, name } = useChatCustomer(conversation);
  const { customerId, channel } = conversation;

  const orderCount = customer?.orderCount ?? 0;
  const noShowCount = customer?.noShowCount ?? 0;
  const summary = [
    t(`common:channel.${channel}`),
    orderCount > 0 && t('orders:customer.orderCount', { count: orderCount }),
  ];

  const openCustomer = () => navigation.navigate('Customer', { customerId });
  const closeDialog = () => setActiveDialog(undefined);
  const showMenu = () =>
    showActionMenu({
      title: name,
      actions: [
        customer && {
          label: t('header.rename'),
          icon: 'create-outline',
          onPress: () => setActiveDialog('rename'),
        },
        {
          label: t('merge.pick'),
          icon: 'git-merge-outline',
          onPress: () => setActiveDialog('merge'),
        },
      ],
    });

  return (
    <>
      <PaneHeader
        title={
          <Row gap="md">
            <Avatar name={name} channel={channel} />
            <Column fill>
              <Text role="heading" variant={hasSidebar ? 'section' : 'row'} numberOfLines={1}>
                {name}
              </Text>
              <Text variant="footnote" color="secondaryText" numberOfLines={1}>
                {noShowCount > 0 && (
                  <Text variant="label" color="danger">
                    {t('orders:customer.noShowCount', { count: noShowCount })}
                    {' · '}
                  </Text>
                )}
                {summary.filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Row>
        }
        actions={
          <Row>
            {hasSidebar ? (
              <Button
                isCompact
                variant="secondary"
                icon="person-outline"
                label={t('header.customer')}
                onPress={openCustomer}
              />
            ) : (
              <IconButton
                variant="secondary"
                icon="person-outline"
                label={t('header.customer')}
                onPress={openCustomer}
              />
            )}
            <IconButton
              variant="secondary"
              icon="ellipsis-horizontal"
              label={t('common:moreActions')}
              onPress={showMenu}
            />
          </Row>
        }
      />
      {customer && (
        <CustomerFormDialog
          customer={customer}
          isVisible={activeDialog === 'rename'}
          onClose={closeDialog}
        />
      )}
      <MergePicker
        isVisible={activeDialog === 'merge'}
        conversation={conversation}
        onClose={closeDialog}
      />
    </>
  );
}
