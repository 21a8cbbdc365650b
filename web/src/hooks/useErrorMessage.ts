import { useTranslation } from 'react-i18next';

/** Returns a function that translates an error code, and passes `undefined` through. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return (code: string | null | undefined) =>
    code ? t([`errors.${code}`, 'errors.invalid']) : undefined;
}
