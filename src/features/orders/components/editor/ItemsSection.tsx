import { useFormikContext } from 'formik';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { MenuItem } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Divider } from '../../../../components/Divider';
import { FieldError } from '../../../../components/form/fields';
import { MoneyField } from '../../../../components/form/MoneyField';
import { TextField } from '../../../../components/form/TextField';
import { Column, Row } from '../../../../components/Stack';
import { MAX_LINE_COUNT } from '../../../../domain/pricing';
import { openSection } from '../../../../navigation/openSection';
import { selectMenuItems, useAppSelector } from '../../../../store';
import { usePricedOrder } from '../../hooks/usePricedOrder';
import {
  buildLine,
  moveLetteringToAnswer,
  type FormBlocks,
  type OrderValues,
} from '../../orderValues';
import { MAX_LABEL_LENGTH } from '../../orderSchema';
import { editorStyles } from './editorStyles';
import { LineFields } from './LineFields';
import { MenuItemPicker } from './MenuItemPicker';

function AdjustmentFields() {
  const { t } = useTranslation('orders');
  const { values, setFieldValue } = useFormikContext<OrderValues>();

  if (!values.adjustment) {
    return (
      <Row>
        <Button
          variant="link"
          icon="pricetag-outline"
          label={t('editor.addAdjustment')}
          onPress={() => setFieldValue('adjustment', { label: '', amount: null })}
        />
      </Row>
    );
  }
  return (
    <Column>
      <Row wrap gap="md" align="flex-start">
        <TextField
          name="adjustment.label"
          label={t('editor.adjustmentLabel')}
          placeholder={t('editor.adjustmentExample')}
          characterLimit={MAX_LABEL_LENGTH}
          style={editorStyles.half}
        />
        <MoneyField
          isSigned
          name="adjustment.amount"
          label={t('editor.adjustmentAmount')}
          hint={t('editor.adjustmentHint')}
          style={editorStyles.half}
        />
      </Row>
      <Row justify="flex-end">
        <Button
          variant="dangerLink"
          label={t('editor.remove')}
          aria-label={t('editor.removeAdjustment')}
          onPress={() => setFieldValue('adjustment', null)}
        />
      </Row>
    </Column>
  );
}

interface ItemsSectionProps {
  blocks: FormBlocks;
  prefilledLettering: string | null | undefined;
}

export function ItemsSection({ blocks, prefilledLettering }: ItemsSectionProps) {
  const { t } = useTranslation('orders');
  const { values, setValues } = useFormikContext<OrderValues>();
  const menuItems = useAppSelector(selectMenuItems);
  const { lines } = usePricedOrder();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  };

  const addLine = (menuItem: MenuItem) => {
    // The sheet still takes taps while it closes.
    if (isPickerVisible) {
      const items = [...values.items, buildLine(menuItem, createUuid())];
      setValues(moveLetteringToAnswer({ ...values, items }, prefilledLettering, blocks));
      setIsPickerVisible(false);
    }
  };

  const removeLine = (key: string) =>
    setValues({ ...values, items: values.items.filter(line => line.key !== key) });

  return (
    <Card title={t('editor.items')}>
      {lines.map((line, index) => (
        <Fragment key={line.key}>
          <LineFields
            line={line}
            index={index}
            blocks={blocks}
            onRemove={() => removeLine(line.key)}
          />
          <Divider />
        </Fragment>
      ))}
      {menuItems.length === 0 ? (
        <Banner
          isInset
          tone="accent"
          message={t('editor.emptyMenu')}
          action={{ label: t('editor.openMenu'), onPress: () => openSection('Menu') }}
        />
      ) : (
        <Button
          variant="dashed"
          icon="add"
          label={t('editor.addItem')}
          disabled={lines.length >= MAX_LINE_COUNT}
          onPress={openPicker}
        />
      )}
      <FieldError name="items" />
      {(lines.length > 0 || values.adjustment) && <AdjustmentFields />}
      <MenuItemPicker
        isVisible={isPickerVisible}
        menuItems={menuItems}
        onPick={addLine}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}
