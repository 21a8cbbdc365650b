import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RootStackParamList, SectionName, SectionParamList } from './routes';
import { confirmLeave } from './unsavedChanges';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

function getCurrentSectionName(): string | undefined {
  const sections = navigationRef.getRootState()?.routes.find(route => route.name === 'Sections');
  return sections?.state?.routes[sections.state.index ?? 0].name;
}

/** Shows a section from anywhere, toasts included, after asking about unsaved changes. */
export async function openSection<Name extends SectionName>(
  name: Name,
  params?: SectionParamList[Name],
): Promise<void> {
  if ((await confirmLeave()) && navigationRef.isReady()) {
    Keyboard.dismiss();
    const isLinked = params?.selectedId !== undefined && name !== getCurrentSectionName();
    const destination = { screen: name, params: params && { ...params, isLinked }, merge: true };
    navigationRef.dispatch(CommonActions.navigate('Sections', destination, { pop: true }));
  }
}

export const openOrder = (orderId: string) => openSection('Orders', { selectedId: orderId });

export const openConversation = (conversationId: string) =>
  openSection('Inbox', { selectedId: conversationId });
