import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import styles from './Field.module.css';
import { FieldError } from './FieldError';

interface FieldGroupProps {
  label: string;
  required: boolean;
  helpText?: string;
  error?: string;
  children: ReactNode;
}

/** Labels several controls that give one answer. */
export function FieldGroup({ label, required, helpText, error, children }: FieldGroupProps) {
  const { t } = useTranslation();
  const id = useId();
  return (
    <fieldset
      aria-labelledby={`${id}-label`}
      aria-describedby={`${id}-help ${id}-error`}
      data-invalid={Boolean(error)}
      className={styles.field}
    >
      <div className="spread">
        <span>
          <span id={`${id}-label`} className={styles.label}>
            {label}
          </span>
          {!required && <span className={styles.optional}>{t('common.optional')}</span>}
        </span>
        {required && <Chip tone="warning">{t('common.required')}</Chip>}
      </div>
      <p id={`${id}-help`} className={styles.help}>
        {helpText}
      </p>
      <FieldError id={`${id}-error`} message={error} />
      <div>{children}</div>
    </fieldset>
  );
}
