import { useTranslation } from 'react-i18next';

import { calculateLineTotal } from '../../../src/domain/pricing';
import { useChoiceSummary } from '../hooks/useChoiceSummary';
import { useFormat } from '../hooks/useFormat';
import type { Answer, PublicOrder } from '../types';
import { AnswerList } from './AnswerList';
import styles from './Receipt.module.css';
import { Thumbnail } from './Thumbnail';

export interface ReceiptLine {
  nameSnapshot: string;
  photoUrl: string | null;
  qty: number;
  unitPrice: number;
  choices: { name: string; priceDelta: number }[];
  answers: Answer[];
}

interface ReceiptProps {
  lines: ReceiptLine[];
  total: number;
  adjustment?: PublicOrder['adjustment'];
}

export function Receipt({ lines, total, adjustment }: ReceiptProps) {
  const { t } = useTranslation();
  const { formatWon, formatPriceDelta } = useFormat();
  const summarizeChoices = useChoiceSummary();
  return (
    <>
      <ul className="stack">
        {lines.map((line, index) => (
          <li key={index} className={styles.line}>
            <Thumbnail url={line.photoUrl} size={44} />
            <div className={styles.details}>
              <div className={styles.heading}>
                <strong>
                  {line.nameSnapshot} × {line.qty}
                </strong>
                <span className="amount">{formatWon(calculateLineTotal(line))}</span>
              </div>
              <p className="secondary">{summarizeChoices(line.choices)}</p>
              <AnswerList answers={line.answers} />
            </div>
          </li>
        ))}
      </ul>
      {adjustment && (
        <p className="spread">
          {adjustment.label}
          <span className="amount">{formatPriceDelta(adjustment.amount)}</span>
        </p>
      )}
      <p className={styles.total}>
        {t('receipt.total')} <strong>{formatWon(total)}</strong>
      </p>
    </>
  );
}
