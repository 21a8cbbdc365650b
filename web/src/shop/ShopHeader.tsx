import type { ReactNode } from 'react';

import { Thumbnail } from '../components/Thumbnail';
import { LanguageButton } from './LanguageButton';
import styles from './ShopHeader.module.css';

interface ShopHeaderProps {
  name: string;
  photoUrl?: string | null;
  children?: ReactNode;
}

export function ShopHeader({ name, photoUrl, children }: ShopHeaderProps) {
  return (
    <header className={styles.header}>
      <div className={styles.content}>
        <div className={styles.identity}>
          {photoUrl && <Thumbnail url={photoUrl} size={52} />}
          <h1>{name}</h1>
          <LanguageButton variant="onGradient" />
        </div>
        {children}
      </div>
    </header>
  );
}
