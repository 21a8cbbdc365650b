import styles from './Icon.module.css';

interface IconProps {
  /** A constant from `ionicons/icons`, never user input: its markup is inserted into the page. */
  source: string;
  size?: number;
}

/** The SVG is inlined because its strokes come from class names, which an image cannot style. */
export function Icon({ source, size = 20 }: IconProps) {
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: source.slice(source.indexOf('<svg')) }}
    />
  );
}
