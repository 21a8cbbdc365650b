import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface SelectionParams {
  /** The record that the section's detail pane shows. */
  selectedId?: string;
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
