import { iceCreamOutline } from 'ionicons/icons';

import { Icon } from './Icon';
import styles from './Thumbnail.module.css';

interface ThumbnailProps {
  url: string | null | undefined;
  size: number;
  /** Omit where adjacent text names the picture. */
  description?: string;
}

export function Thumbnail({ url, size, description = '' }: ThumbnailProps) {
  return (
    <span className={styles.frame} style={{ width: size, height: size }}>
      {url ? (
        <img src={url} alt={description} loading="lazy" />
      ) : (
        <Icon source={iceCreamOutline} size={size * 0.45} />
      )}
    </span>
  );
}
