import { alertCircle, informationCircle } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import styles from './Notice.module.css';

interface NoticeProps {
  /** Screen readers announce an `error` as soon as it appears. */
  tone: 'information' | 'error';
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps) {
  const isError = tone === 'error';
  return (
    <div role={isError ? 'alert' : 'note'} className={styles[tone]}>
      <Icon source={isError ? alertCircle : informationCircle} />
      <div className="multiline">{children}</div>
    </div>
  );
}
