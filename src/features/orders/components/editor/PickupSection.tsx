import { useFormikContext } from 'formik';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { FieldError } from '../../../../components/form/fields';
import { Icon } from '../../../../components/Icon';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import type { SeoulDate } from '../../../../domain/seoulTime';
import { palette, radii, spacing } from '../../../../theme';
import type { OrderValues } from '../../orderValues';
import { editorStyles } from './editorStyles';
import { PickupCalendar } from './PickupCalendar';
import { PickupTimeField } from './PickupTimeField';

export function PickupSection() {
  const { t } = useTranslation('orders');
  const { values, setFieldValue } = useFormikContext<OrderValues>();
  const selectDate = useCallback(
    (date: SeoulDate) => setFieldValue('pickupDate', date),
    [setFieldValue],
  );

  return (
    <Card title={t('editor.pickup')}>
      <FieldError name="pickupDate" />
      <Row wrap gap="xl" align="stretch">
        <Column style={editorStyles.half}>
          <PickupCalendar selectedDate={values.pickupDate} onSelectDate={selectDate} />
        </Column>
        <Column style={editorStyles.half}>
          {values.pickupDate ? (
            <PickupTimeField date={values.pickupDate} />
          ) : (
            <Column gap="sm" align="center" justify="center" style={styles.placeholder}>
              <Icon name="time-outline" size={28} color="secondaryText" />
              <Text variant="small" color="secondaryText" align="center">
                {t('pickup.chooseDate')}
              </Text>
            </Column>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    padding: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: palette.page,
  },
});
