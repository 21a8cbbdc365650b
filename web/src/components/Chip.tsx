import styles from './Chip.module.css';

interface ChipProps {
  tone: 'warning' | 'neutral';
  children: string;
}

export function Chip({ tone, children }: ChipProps) {
  return <span className={styles[tone]}>{children}</span>;
}
