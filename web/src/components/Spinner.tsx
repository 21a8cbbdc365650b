import styles from './Spinner.module.css';

export function Spinner() {
  return <span aria-hidden className={styles.spinner} />;
}
