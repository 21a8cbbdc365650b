import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Order, OrderDraft } from '../api/generated';
import type { PaymentListName } from '../features/payments/paymentLists';

/** Initial values of a new order, from a customer, a chat or an order draft. */
export interface OrderPrefill {
  customerId?: string;
  customerName?: string | null;
  phone?: string | null;
  /** Gives the order the source `chat`. */
  conversationId?: string;
  channel?: NonNullable<Order['channel']>;
  /** Stored images to attach. */
  photos?: { id: string }[];
  pickupDate?: string | null;
  pickupTime?: string | null;
  lettering?: string | null;
  items?: { menuItemId: string; qty: number; choiceIds: string[] }[];
  /** The text that the values were extracted from, shown beside the editor. */
  sourceText?: string;
  /** Fields that the text mentions ambiguously. */
  emptyFields?: {
    field: 'customerName' | 'phone' | 'pickupDate' | 'pickupTime' | 'lettering';
    reason: NonNullable<OrderDraft['phoneReason']>;
  }[];
}

export interface SelectionParams {
  /** The record that the section's detail pane shows. */
  selectedId?: string;
  /** Another section opened the record, so Back returns there instead of to the list. */
  isLinked?: boolean;
}

export type SectionParamList = {
  Dashboard: (SelectionParams & { date?: string }) | undefined;
  Inbox: SelectionParams | undefined;
  Orders: SelectionParams | undefined;
  Menu: SelectionParams | undefined;
  OrderForm: SelectionParams | undefined;
  Messages: SelectionParams | undefined;
  Settings: SelectionParams | undefined;
  More: undefined;
};

export type SectionName = keyof SectionParamList;

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ShopSetup: undefined;
  Sections: NavigatorScreenParams<SectionParamList> | undefined;
  Customer: { customerId: string };
  Payments: (SelectionParams & { list?: PaymentListName }) | undefined;
  Sales: undefined;
  OrderEditor: { orderId?: string; prefill?: OrderPrefill } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
