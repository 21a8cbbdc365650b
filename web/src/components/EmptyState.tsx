import type { ReactNode } from 'react';

import styles from './EmptyState.module.css';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <section className={styles.container}>
      <span className={styles.circle}>
        <Icon source={icon} size={48} />
      </span>
      <h2>{title}</h2>
      <p className={styles.message}>{message}</p>
      {children}
    </section>
  );
}
