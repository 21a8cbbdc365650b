import { close } from 'ionicons/icons';
import { useEffect, useId, useRef, type FormEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import styles from './Sheet.module.css';

interface SheetProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
}

/** A modal form: a bottom sheet on a phone, a centred dialog on a wide screen. */
export function Sheet({ title, subtitle, footer, children, onSubmit, onClose }: SheetProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    dialogRef.current?.showModal();
    // The browser restores focus on close(), but not when an open dialog is unmounted.
    return () => opener?.focus({ preventScroll: true });
  }, []);

  const handleSubmit = (event: FormEvent) => {
    event.preventDefault();
    onSubmit();
  };

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} className={styles.sheet} onClose={onClose}>
      <form noValidate className={styles.form} onSubmit={handleSubmit}>
        <div className={styles.header}>
          <div className={styles.titles}>
            <h2 id={titleId}>{title}</h2>
            <p className="secondary">{subtitle}</p>
          </div>
          <IconButton icon={close} label={t('common.close')} onClick={onClose} />
        </div>
        <div className={styles.content}>{children}</div>
        <div className={styles.footer}>{footer}</div>
      </form>
    </dialog>
  );
}
