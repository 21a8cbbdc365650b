import { useId, type ChangeEvent, type InputHTMLAttributes } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Field.module.css';
import { FieldError } from './FieldError';

type InputAttributes = Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'type' | 'inputMode' | 'autoComplete' | 'placeholder'
>;

interface TextFieldProps extends InputAttributes {
  label: string;
  value: string;
  onChange: (value: string) => void;
  required?: boolean;
  /** Makes the field a text area of this height, which accepts line breaks. */
  rowCount?: number;
  helpText?: string;
  /** Shown in place of `maxLength`, which stops the last Hangul syllable from composing. */
  counter?: string;
  error?: string;
}

export function TextField({
  label,
  onChange,
  required = false,
  rowCount,
  helpText,
  counter,
  error,
  ...inputAttributes
}: TextFieldProps) {
  const { t } = useTranslation();
  const id = useId();
  const controlProps = {
    ...inputAttributes,
    id,
    required,
    className: styles.input,
    'aria-invalid': Boolean(error),
    'aria-describedby': `${id}-help ${id}-error`,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      onChange(event.target.value),
  };

  return (
    <div className={styles.field}>
      <div className="spread">
        <span>
          <label htmlFor={id} className={styles.label}>
            {label}
          </label>
          {!required && <span className={styles.optional}>{t('common.optional')}</span>}
        </span>
        {counter && <span className={styles.counter}>{counter}</span>}
      </div>
      <p id={`${id}-help`} className={styles.help}>
        {helpText}
      </p>
      {rowCount ? <textarea rows={rowCount} {...controlProps} /> : <input {...controlProps} />}
      <FieldError id={`${id}-error`} message={error} />
    </div>
  );
}
