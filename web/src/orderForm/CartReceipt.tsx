import { Receipt } from '../components/Receipt';
import { describeAnswers } from './answers';
import { calculateCartTotal, findMenuItem, priceLine } from './cart';
import { useOrderForm } from './OrderFormContext';

export function CartReceipt() {
  const { page, draft } = useOrderForm();
  const lines = draft.lines.map(line => {
    const item = findMenuItem(page, line);
    return {
      ...priceLine(item, line),
      nameSnapshot: item?.name ?? line.name,
      photoUrl: item?.thumbnailUrl ?? null,
      answers: describeAnswers(page, draft, line.answers, line.menuItemId),
    };
  });
  return <Receipt lines={lines} total={calculateCartTotal(page, draft.lines)} />;
}
