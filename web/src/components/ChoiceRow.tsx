import type { ComponentProps } from 'react';

import styles from './ChoiceRow.module.css';

interface ChoiceRowProps extends ComponentProps<'input'> {
  type: 'radio' | 'checkbox';
  label: string;
  detail?: string;
}

export function ChoiceRow({ label, detail, ...inputProps }: ChoiceRowProps) {
  return (
    <label className={styles.row}>
      <input className={styles.control} {...inputProps} />
      <span className={styles.label}>{label}</span>
      {detail && <span className={styles.detail}>{detail}</span>}
    </label>
  );
}
