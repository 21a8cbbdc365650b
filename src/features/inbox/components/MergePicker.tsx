import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSearchCustomersQuery, type Conversation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/dialog/Dialog';
import { Icon } from '../../../components/Icon';
import { SearchField } from '../../../components/SearchField';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { getErrorMessage } from '../../../i18n';
import { sizes } from '../../../theme';
import { CustomerRow } from '../../customers/components/CustomerRow';
import { useMergeCustomer } from '../hooks/useMergeCustomer';

interface MergePickerProps {
  isVisible: boolean;
  conversation: Conversation;
  onClose(): void;
}

/** Lets the owner find the customer who is the same person as this conversation's customer. */
export function MergePicker({ isVisible, conversation, onClose }: MergePickerProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const search = useSearchCustomersQuery({ q }, { skip: !isVisible || q === '' });
  const mergeCustomer = useMergeCustomer(conversation);
  const customers = search.currentData?.items.filter(({ id }) => id !== conversation.customerId);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('merge.pick')}
      message={t('merge.pickHint')}
      onClose={onClose}
    >
      <SearchField
        isOutlined
        placeholder={t('merge.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {search.isFetching && !customers && <Skeleton isInset rowCount={1} />}
      {search.isError && <Banner isInset tone="danger" message={getErrorMessage(search.error)} />}
      {customers?.length === 0 && <Banner isInset icon="search" message={t('common:noResults')} />}
      {customers?.map(customer => (
        <Touchable
          key={customer.id}
          onPress={async () => (await mergeCustomer(customer)) && onClose()}
          style={styles.row}
        >
          <CustomerRow customer={customer} />
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
});
