import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { findMenuItem, getLineToAdd } from '../cart';
import type { Line } from '../draft';
import { useOrderForm } from '../OrderFormContext';
import { CartLine } from './CartLine';
import styles from './Menu.module.css';
import { MenuRow } from './MenuRow';

export function MenuStep({ onEditLine }: { onEditLine: (line: Line) => void }) {
  const { page, draft, errors } = useOrderForm();
  const cartError = useErrorMessage()(errors.items);
  const unavailableLines = draft.lines.filter(line => !findMenuItem(page, line));

  const renderLine = (line: Line) => <CartLine key={line.id} line={line} onEdit={onEditLine} />;

  return (
    <>
      {cartError && <Notice tone="error">{cartError}</Notice>}
      <ul className={styles.list}>
        {unavailableLines.length > 0 && <li>{unavailableLines.map(renderLine)}</li>}
        {page.menuItems.map(item => (
          <li key={item.id}>
            <MenuRow item={item} onAdd={() => onEditLine(getLineToAdd(draft, item))} />
            {draft.lines.filter(line => line.menuItemId === item.id).map(renderLine)}
          </li>
        ))}
      </ul>
    </>
  );
}
