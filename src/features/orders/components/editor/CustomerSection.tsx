import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Customer } from '../../../../api/generated';
import { Card } from '../../../../components/Card';
import { PhoneField, TextField } from '../../../../components/form/TextField';
import { IconButton } from '../../../../components/IconButton';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatPhone, parseMobilePhone } from '../../../../domain/phone';
import { selectCustomerById, useAppSelector } from '../../../../store';
import { palette, radii, sizes, spacing } from '../../../../theme';
import { CustomerRow } from '../../../customers/components/CustomerRow';
import { MAX_NAME_LENGTH } from '../../../customers/customerSchemas';
import { useCustomerSearch } from '../../../customers/hooks/useCustomerSearch';
import type { OrderValues } from '../../orderValues';
import { editorStyles } from './editorStyles';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the customer that the server will join the order to: the phone decides. */
function useJoinedCustomer(phoneText: string, selected: Customer | undefined) {
  const phone = parseMobilePhone(phoneText);
  const phoneOwner = useCustomerSearch(phone ?? '').find(customer => customer.phone === phone);
  const isPhoneCompatible = !phone || !selected?.phone || selected.phone === phone;
  return phoneOwner ?? (isPhoneCompatible ? selected : undefined);
}

export function CustomerSection() {
  const { t } = useTranslation('orders');
  const { values, setValues, setFieldValue } = useFormikContext<OrderValues>();
  const { customerId, phone, storedOrder } = values;
  const [query, setQuery] = useState('');
  // A suggestion from the server may be a customer that the cache does not hold.
  const [pickedCustomer, setPickedCustomer] = useState<Customer>();
  const cachedCustomer = useAppSelector(state => selectCustomerById(state, customerId ?? ''));
  const customer = useJoinedCustomer(phone, cachedCustomer ?? pickedCustomer);
  const suggestions = useCustomerSearch(query)
    .filter(suggestion => suggestion.id !== customer?.id || values.customerName === '')
    .slice(0, MAX_SUGGESTION_COUNT);

  const handleChangeText = (name: 'customerName' | 'phone') => (text: string) => {
    setFieldValue(name, text);
    setQuery(text);
  };

  const handlePick = (suggestion: Customer) => {
    setQuery('');
    setPickedCustomer(suggestion);
    setValues({
      ...values,
      customerId: suggestion.id,
      customerName: suggestion.name,
      phone: suggestion.phone ? formatPhone(suggestion.phone) : phone,
    });
  };

  const handleUnlink = () => {
    setPickedCustomer(undefined);
    setValues({ ...values, customerId: null, phone: customer?.phone ? '' : phone });
  };

  return (
    <Card title={t('editor.customer')}>
      <Row wrap gap="md" align="flex-start">
        <TextField
          name="customerName"
          label={t('customer.name')}
          characterLimit={MAX_NAME_LENGTH}
          autoComplete="off"
          autoCorrect={false}
          onChangeText={handleChangeText('customerName')}
          style={editorStyles.half}
        />
        <PhoneField
          name="phone"
          label={t('customer.phone')}
          hint={phone.trim() === '' ? t('editor.noPhoneHint') : undefined}
          autoComplete="off"
          onChangeText={handleChangeText('phone')}
          style={editorStyles.half}
        />
      </Row>
      {suggestions.length > 0 && (
        <View role="list" aria-label={t('editor.suggestions')} style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Touchable
              key={suggestion.id}
              onPress={() => handlePick(suggestion)}
              style={styles.suggestion}
            >
              <CustomerRow customer={suggestion} />
            </Touchable>
          ))}
        </View>
      )}
      {customer && !suggestions.includes(customer) && (
        <Column gap="xs" style={styles.joinedCustomer}>
          <Row>
            <CustomerRow customer={customer} />
            {!storedOrder && (
              <IconButton
                icon="close"
                color="secondaryText"
                label={t('editor.unlinkCustomer')}
                onPress={handleUnlink}
              />
            )}
          </Row>
          {customer.note !== '' && <Text variant="small">{customer.note}</Text>}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { borderWidth: 1, borderColor: palette.border, borderRadius: radii.md },
  suggestion: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  joinedCustomer: { padding: spacing.md, borderRadius: radii.md, backgroundColor: palette.page },
});
