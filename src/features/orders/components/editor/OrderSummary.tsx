import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Divider } from '../../../../components/Divider';
import { SwitchField } from '../../../../components/form/fields';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatSeoulDate } from '../../../../domain/dateFormat';
import { formatPriceDelta, formatWon } from '../../../../domain/money';
import { parseMobilePhone } from '../../../../domain/phone';
import { calculateBalance, calculateLineTotal } from '../../../../domain/pricing';
import { useLanguage } from '../../../../i18n';
import { usePricedOrder } from '../../hooks/usePricedOrder';
import type { OrderValues } from '../../orderValues';
import { AmountRow } from '../detail/AmountRow';
import { LineSummary } from '../LineSummary';

/** What the edited total means for the money that has already been received. */
function BalanceRows({ total, amountPaid }: { total: number; amountPaid: number }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { balanceDue, refundDue } = calculateBalance({ status: 'confirmed', total, amountPaid });

  return (
    <>
      <Divider />
      <AmountRow label={t('editor.amountPaid')} amount={formatWon(amountPaid, language)} />
      {total !== amountPaid && (
        <AmountRow
          isDue
          label={t(refundDue ? 'editor.refundDue' : 'editor.balanceDue')}
          amount={formatWon(refundDue || balanceDue, language)}
        />
      )}
    </>
  );
}

export function OrderSummary() {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { values } = useFormikContext<OrderValues>();
  const { storedOrder, pickupDate, pickupTime, adjustment } = values;
  const { lines, total } = usePricedOrder();

  return (
    <Column gap="md">
      <Text role="heading" variant="row">
        {t('editor.summary')}
      </Text>
      {pickupDate && (
        <Banner
          isInset
          tone="accent"
          icon="time-outline"
          message={[formatSeoulDate(pickupDate, 'short', language), pickupTime]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {lines.length === 0 && <Text color="secondaryText">{t('editor.noItems')}</Text>}
      {lines.map(line => (
        <LineSummary
          key={line.key}
          photoUrl={line.photoUrl}
          title={`${line.name} × ${line.qty}`}
          choices={line.choiceNames}
          total={calculateLineTotal(line)}
        />
      ))}
      {adjustment?.amount ? (
        <AmountRow
          label={adjustment.label}
          amount={formatPriceDelta(adjustment.amount, language)}
        />
      ) : null}
      {storedOrder && storedOrder.amountPaid > 0 && (
        <BalanceRows total={Math.max(total, 0)} amountPaid={storedOrder.amountPaid} />
      )}
      {!storedOrder && (
        <>
          <Divider />
          <SwitchField
            name="isConfirmed"
            label={t('editor.isConfirmed')}
            description={t('editor.isConfirmedHint')}
          />
          {parseMobilePhone(values.phone) && (
            <SwitchField
              name="sendMessage"
              label={t('editor.sendMessage')}
              description={t('editor.sendMessageHint')}
            />
          )}
        </>
      )}
    </Column>
  );
}
