import { chevronDown } from 'ionicons/icons';
import type { ReactNode } from 'react';

import styles from './Disclosure.module.css';
import { Icon } from './Icon';

interface DisclosureProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ title, isInitiallyOpen, children }: DisclosureProps) {
  return (
    <details open={isInitiallyOpen} className={styles.disclosure}>
      <summary>
        {title}
        <Icon source={chevronDown} size={16} />
      </summary>
      <div className={styles.content}>{children}</div>
    </details>
  );
}
