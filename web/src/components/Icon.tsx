import styles from './Icon.module.css';

interface IconProps {
  /** A data URL exported by `ionicons/icons`. */
  source: string;
  size?: number;
}

export function Icon({ source, size = 20 }: IconProps) {
  const maskImage = `url("${source}")`;
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ width: size, height: size, maskImage, WebkitMaskImage: maskImage }}
    />
  );
}
