import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../components/GradientHeader';
import { ScrollPane } from '../components/ScrollPane';
import { SettingsRow } from '../components/SettingsRow';
import { openSection } from './openSection';
import type { SectionName } from './routes';
import { isUnderMore, SECTION_ICONS } from './sections';
import { SidebarFooter } from './SidebarFooter';

export function MoreScreen() {
  const { t } = useTranslation();
  const names = useNavigationState(state => state.routeNames as SectionName[]);

  return (
    <>
      <GradientHeader title={t('sections.More')} />
      <ScrollPane>
        {names.filter(isUnderMore).map(name => (
          <SettingsRow
            key={name}
            icon={SECTION_ICONS[name].inactive}
            title={t(`sections.${name}`)}
            onPress={() => openSection(name, { selectedId: undefined })}
          />
        ))}
        <SidebarFooter isCompact={false} />
      </ScrollPane>
    </>
  );
}
