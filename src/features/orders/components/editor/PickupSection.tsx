import { useFormikContext } from 'formik';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { FieldError } from '../../../../components/form/fields';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import type { SeoulDate } from '../../../../domain/seoulTime';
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
      <Row wrap gap="xl" align="flex-start">
        <Column style={editorStyles.half}>
          <PickupCalendar selectedDate={values.pickupDate} onSelectDate={selectDate} />
        </Column>
        <Column style={editorStyles.half}>
          {values.pickupDate ? (
            <PickupTimeField date={values.pickupDate} />
          ) : (
            <Text variant="small" color="secondaryText">
              {t('pickup.chooseDate')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
