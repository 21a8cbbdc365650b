import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RootStackParamList, SectionName, SectionParamList } from './routes';
import { confirmLeave } from './unsavedChanges';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Shows a section from anywhere, toasts included, after asking about unsaved changes. */
export async function openSection<Name extends SectionName>(
  name: Name,
  params?: SectionParamList[Name],
): Promise<void> {
  if ((await confirmLeave()) && navigationRef.isReady()) {
    Keyboard.dismiss();
    navigationRef.dispatch(
      CommonActions.navigate('Sections', { screen: name, params, merge: true }, { pop: true }),
    );
  }
}

export const openOrder = (orderId: string) => openSection('Orders', { selectedId: orderId });

export const openConversation = (conversationId: string) =>
  openSection('Inbox', { selectedId: conversationId });
