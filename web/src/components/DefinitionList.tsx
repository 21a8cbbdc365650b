import styles from './DefinitionList.module.css';

interface DefinitionListProps {
  rows: [term: string, value: string | null][];
  /** Puts each term above its value, for values that are sentences. */
  isStacked?: boolean;
}

/** Rows with an empty value are omitted. */
export function DefinitionList({ rows, isStacked }: DefinitionListProps) {
  return (
    <dl className={isStacked ? styles.stacked : styles.list}>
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
