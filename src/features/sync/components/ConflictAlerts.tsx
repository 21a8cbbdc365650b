import { useState } from 'react';

import { useModalStack } from '../../../components/dialog/modalStack';
import { openOrder } from '../../../navigation/openSection';
import {
  applyEntryAgain,
  entryDismissed,
  selectOrderAlerts,
  useAppDispatch,
  useAppSelector,
  type OrderEntry,
} from '../../../store';
import { ConflictDialog, type ConflictChoice } from './ConflictDialog';

/** Reports each order command that met a conflict or was refused, once no other dialog is open. */
export function ConflictAlerts() {
  const dispatch = useAppDispatch();
  const [nextEntry] = useAppSelector(selectOrderAlerts);
  const hasOpenDialog = useModalStack().entries.length > 0;
  const [shownEntry, setShownEntry] = useState<OrderEntry>();

  if (!shownEntry) {
    if (nextEntry && !hasOpenDialog) {
      setShownEntry(nextEntry);
    }
    return null;
  }

  const handleChoice = (choice: ConflictChoice | undefined) => {
    dispatch(choice === 'applyAgain' ? applyEntryAgain(shownEntry) : entryDismissed(shownEntry.id));
    setShownEntry(undefined);
    if (choice === 'viewOrder') {
      openOrder(shownEntry.command.orderId);
    }
  };

  return <ConflictDialog key={shownEntry.id} entry={shownEntry} onSettle={handleChoice} />;
}
