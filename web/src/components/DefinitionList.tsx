import styles from './DefinitionList.module.css';

/** Rows with an empty value are left out. */
export function DefinitionList({ rows }: { rows: [term: string, value: string | null][] }) {
  return (
    <dl className={styles.list}>
      {rows
        .filter(([, value]) => value)
        .map(([term, value]) => (
          <div key={term}>
            <dt>{term}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
