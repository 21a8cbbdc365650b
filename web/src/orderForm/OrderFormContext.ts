import { createContext, useContext } from 'react';

import type { PublicPage } from '../types';
import type { Draft } from './draft';
import type { Errors } from './validation';

export type UpdateDraft = (changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

export interface OrderForm {
  page: PublicPage;
  draft: Draft;
  updateDraft: UpdateDraft;
  /** The errors to show, which is none until the customer has tried to leave the step. */
  errors: Errors;
  /** Steps and the option sheet cannot be completed while this is above 0. */
  uploadCount: number;
  changeUploadCount: (delta: 1 | -1) => void;
}

export const OrderFormContext = createContext<OrderForm | null>(null);

export function useOrderForm(): OrderForm {
  return useContext(OrderFormContext)!;
}
