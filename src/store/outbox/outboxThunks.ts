import { v4 as createUuid } from 'uuid';

import type { OrderStatus } from '../../domain/orderStatus';
import { selectOrderById } from '../cache/orderSelectors';
import { getServerNow } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import { canApplyCommand } from './applyOrderEntry';
import type { Command, OrderCommand, OrderEntry } from './commands';
import { commandQueued, entryDismissed } from './outboxSlice';

export const queueCommand =
  (command: Command): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const actedAt = new Date(getServerNow(state)).toISOString();
    dispatch(
      commandQueued({ id: createUuid(), actedAt, deviceId: state.session.deviceId, command }),
    );
  };

/** Bases `command` on the order as it is now. Ignores an illegal command, such as a double tap. */
const queueOrderCommand =
  (command: OrderCommand): AppThunk =>
  (dispatch, getState) => {
    const order = selectOrderById(getState(), command.orderId);
    if (order && canApplyCommand(order, command, getServerNow(getState()))) {
      dispatch(queueCommand({ ...command, baseRevision: order.revision }));
    }
  };

export const changeOrderStatus = (
  orderId: string,
  status: OrderStatus,
  options: { reason?: string; sendMessage?: boolean } = {},
) => queueOrderCommand({ type: 'changeOrderStatus', orderId, baseRevision: 0, status, ...options });

export const changeOrderPaid = (orderId: string, paid: boolean) =>
  queueOrderCommand({ type: 'changeOrderPaid', orderId, baseRevision: 0, paid });

/** Queues the command of a lost or refused entry again, as a new action of the owner. */
export const applyEntryAgain =
  (entry: OrderEntry): AppThunk =>
  dispatch => {
    dispatch(queueOrderCommand(entry.command));
    dispatch(entryDismissed(entry.id));
  };
