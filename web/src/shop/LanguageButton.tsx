import { globeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { selectLanguage } from '../i18n';

const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

export function LanguageButton({ variant }: { variant: 'text' | 'onGradient' }) {
  const otherLanguage = useTranslation().i18n.language === 'ko' ? 'en' : 'ko';
  return (
    <Button
      variant={variant}
      icon={variant === 'text' ? globeOutline : undefined}
      lang={otherLanguage}
      onClick={() => selectLanguage(otherLanguage)}
    >
      {LANGUAGE_NAMES[otherLanguage]}
    </Button>
  );
}
