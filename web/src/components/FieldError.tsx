import styles from './Field.module.css';

export function FieldError({ id, message }: { id: string; message: string | undefined }) {
  if (!message) {
    return null;
  }
  return (
    <p id={id} role="alert" className={styles.error}>
      {message}
    </p>
  );
}
