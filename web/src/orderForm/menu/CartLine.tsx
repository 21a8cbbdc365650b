import { useTranslation } from 'react-i18next';

import { calculateLineTotal } from '../../../../src/domain/pricing';
import { AnswerList } from '../../components/AnswerList';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import { useChoiceSummary } from '../../hooks/useChoiceSummary';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { describeAnswers } from '../answers';
import { findMenuItem, priceLine, upsertLine } from '../cart';
import type { Line } from '../draft';
import { useOrderForm } from '../OrderFormContext';
import styles from './Menu.module.css';

export function CartLine({ line, onEdit }: { line: Line; onEdit: (line: Line) => void }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const summarizeChoices = useChoiceSummary();
  const getErrorMessage = useErrorMessage();
  const { page, draft, updateDraft, errors } = useOrderForm();
  const item = findMenuItem(page, line);
  const itemName = item?.name ?? line.name;

  const removeLine = () => updateDraft({ lines: draft.lines.filter(({ id }) => id !== line.id) });

  if (!item) {
    return (
      <div data-invalid className="stack">
        <div className="spread">
          <strong>{itemName}</strong>
          <Button
            variant="secondary"
            aria-label={t('cart.remove', { itemName })}
            onClick={removeLine}
          >
            {t('common.remove')}
          </Button>
        </div>
        <Notice tone="error">{getErrorMessage('item_unavailable')}</Notice>
      </div>
    );
  }

  const pricedLine = priceLine(item, line);
  const linePath = `items.${draft.lines.indexOf(line)}.`;
  const errorCode = Object.entries(errors).find(([path]) => `${path}.`.startsWith(linePath))?.[1];

  return (
    <div data-invalid={Boolean(errorCode)} className={styles.line}>
      {errorCode && <Notice tone="error">{getErrorMessage(errorCode)}</Notice>}
      {pricedLine.choices.length > 0 && <p>{summarizeChoices(pricedLine.choices)}</p>}
      <AnswerList answers={describeAnswers(page, draft, line.answers, item.id)} />
      <div className={styles.lineActions}>
        <span className="amount">{formatWon(calculateLineTotal(pricedLine))}</span>
        <Button
          variant="text"
          aria-label={t('cart.edit', { itemName })}
          onClick={() => onEdit(line)}
        >
          {t('common.edit')}
        </Button>
        <Stepper
          itemName={itemName}
          quantity={line.qty}
          onChange={qty => updateDraft({ lines: upsertLine(draft.lines, { ...line, qty }) })}
          onRemove={removeLine}
        />
      </div>
    </div>
  );
}
