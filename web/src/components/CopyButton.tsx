import { checkmark, copyOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import fieldStyles from './Field.module.css';

interface CopyButtonProps {
  label: string;
  text: string;
}

/** Where the clipboard refuses, as in some in-app browsers, shows the text for a manual copy. */
export function CopyButton({ label, text }: CopyButtonProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');

  const handleClick = async () => {
    try {
      await navigator.clipboard.writeText(text);
      setStatus('copied');
    } catch {
      setStatus('failed');
    }
  };

  if (status === 'failed') {
    return (
      <label className={fieldStyles.field}>
        <span role="alert" className={fieldStyles.error}>
          {t('common.copyFailed')}
        </span>
        <input
          readOnly
          autoFocus
          className={fieldStyles.input}
          value={text}
          onFocus={event => event.target.select()}
        />
      </label>
    );
  }
  return (
    <Button
      variant="secondary"
      icon={status === 'copied' ? checkmark : copyOutline}
      aria-live="polite"
      onClick={handleClick}
      onBlur={() => setStatus('idle')}
    >
      {status === 'copied' ? t('common.copied') : label}
    </Button>
  );
}
