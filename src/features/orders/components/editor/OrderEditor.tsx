import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Order } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { Card } from '../../../../components/Card';
import { Form } from '../../../../components/form/Form';
import { ScrollPane } from '../../../../components/ScrollPane';
import { isEditableStatus } from '../../../../domain/orderStatus';
import { useLayout } from '../../../../hooks/useLayout';
import { translateErrorCode } from '../../../../i18n';
import type { OrderPrefill } from '../../../../navigation/routes';
import { selectIsOnline, selectMenuItems, useAppSelector } from '../../../../store';
import { palette } from '../../../../theme';
import { EmptyFieldNotes } from '../../../orderDrafts/components/EmptyFieldNotes';
import { PasteChatCard } from '../../../orderDrafts/components/PasteChatCard';
import { useOrderForm } from '../../../orderForm/hooks/useOrderForm';
import { useSaveOrder } from '../../hooks/useSaveOrder';
import { buildPrefilledValues, buildStoredValues, type OrderValues } from '../../orderValues';
import { createOrderSchema } from '../../orderSchema';
import { CustomerSection } from './CustomerSection';
import { DetailsSection } from './DetailsSection';
import { ItemsSection } from './ItemsSection';
import { OrderSummary } from './OrderSummary';
import { PickupSection } from './PickupSection';
import { SaveBar } from './SaveBar';
import { SourceText } from './SourceText';

/** Warns when the order has changed since the values in the form were read from it. */
function ConcurrentChangeBanner({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { values, dirty, isSubmitting } = useFormikContext<OrderValues>();

  if (!isEditableStatus(order.status)) {
    return <Banner tone="warning" message={translateErrorCode('order_not_editable')} />;
  }
  const hasChanged = dirty && !isSubmitting && values.storedOrder?.updatedAt !== order.updatedAt;
  return hasChanged ? <Banner tone="warning" message={t('editor.changedElsewhere')} /> : null;
}

interface OrderEditorProps {
  /** The order to edit; undefined for a new one. */
  order: Order | undefined;
  prefill: OrderPrefill;
}

export function OrderEditor({ order, prefill }: OrderEditorProps) {
  const { t } = useTranslation(['orders', 'common']);
  const { isSplit, hasSidebar } = useLayout();
  const isOnline = useAppSelector(selectIsOnline);
  const menuItems = useAppSelector(selectMenuItems);
  const saveOrder = useSaveOrder(prefill);
  const { form, query: formQuery } = useOrderForm();
  const blocks = form?.blocks ?? [];
  const sourceText = prefill.sourceText ? <SourceText text={prefill.sourceText} /> : null;
  const saveBar = <SaveBar isDisabled={!isOnline} />;

  return (
    <Form
      initialValues={order ? buildStoredValues(order) : buildPrefilledValues(prefill, blocks)}
      schema={createOrderSchema(menuItems, blocks)}
      onSubmit={saveOrder}
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('editor.offline')} />}
      {isOnline && formQuery.isError && !form && (
        <Banner
          tone="warning"
          message={t('editor.questionsFailed')}
          action={{ label: t('common:retry'), onPress: formQuery.refetch }}
        />
      )}
      {order && <ConcurrentChangeBanner order={order} />}
      <View style={styles.columns}>
        <ScrollPane>
          {!isSplit && sourceText && <Card>{sourceText}</Card>}
          {!order && <PasteChatCard prefill={prefill} blocks={blocks} />}
          <EmptyFieldNotes emptyFields={prefill.emptyFields} />
          <CustomerSection />
          <ItemsSection blocks={blocks} prefilledLettering={prefill.lettering} />
          <PickupSection />
          <DetailsSection blocks={blocks} />
          {!isSplit && (
            <Card>
              <OrderSummary />
            </Card>
          )}
        </ScrollPane>
        {isSplit && (
          <View style={[styles.sidePanel, hasSidebar && styles.wideSidePanel]}>
            <ScrollPane>
              {sourceText}
              <OrderSummary />
            </ScrollPane>
            {saveBar}
          </View>
        )}
      </View>
      {!isSplit && saveBar}
    </Form>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidePanel: {
    width: 340,
    borderLeftWidth: 1,
    borderLeftColor: palette.divider,
    backgroundColor: palette.card,
  },
  wideSidePanel: { width: 400 },
});
