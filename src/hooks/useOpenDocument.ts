import { Linking } from 'react-native';

import { useCreateDocumentLinkMutation, type DocumentRequest } from '../api/generated';
import { useLanguage } from '../i18n';
import { useServices } from '../services';

/** Opens a printable document or an export in the browser, which can print, save and share it. */
export function useOpenDocument() {
  const language = useLanguage();
  const { apiUrl } = useServices().config;
  const [createLink, { isLoading }] = useCreateDocumentLinkMutation();

  /** Rejects when the link cannot be created or opened. */
  const openDocument = async (request: Omit<DocumentRequest, 'language'>) => {
    const { url } = await createLink({ documentRequest: { ...request, language } }).unwrap();
    await Linking.openURL(apiUrl + url);
  };

  return { openDocument, isOpening: isLoading };
}
