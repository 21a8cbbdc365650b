import { useTranslation } from 'react-i18next';

import { DefinitionList } from '../components/DefinitionList';

const TOPICS = ['purpose', 'data', 'retention', 'processors', 'refusal'];

export function PrivacyNotice({ shopName }: { shopName: string }) {
  const { t } = useTranslation();
  return (
    <DefinitionList
      isStacked
      rows={TOPICS.map(topic => [t(`privacy.${topic}Title`), t(`privacy.${topic}`, { shopName })])}
    />
  );
}
