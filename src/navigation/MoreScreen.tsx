import { useTranslation } from 'react-i18next';

import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { GradientHeader } from '../components/GradientHeader';
import { ScrollPane } from '../components/ScrollPane';
import { SettingsRow } from '../components/SettingsRow';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { ConnectionIndicator } from '../features/sync/components/ConnectionIndicator';
import { useCopyText } from '../hooks/useCopyText';
import { useShop } from '../store';
import { FinanceLinks } from './FinanceLinks';
import { openSection } from './openSection';
import { SECTION_ICONS, SECTIONS_UNDER_MORE } from './sections';

export function MoreScreen() {
  const { t } = useTranslation();
  const shop = useShop();
  const copyText = useCopyText();

  return (
    <>
      <GradientHeader title={t('sections.More')} />
      <ScrollPane>
        <Card>
          <Row gap="md">
            <Avatar name={shop.name} imagePath={shop.thumbnailUrl} size={56} />
            <Column fill>
              <Text variant="section" numberOfLines={2}>
                {shop.name}
              </Text>
              <ConnectionIndicator />
            </Column>
          </Row>
          <Button
            variant="tinted"
            icon="link"
            label={t('more.copyFormLink')}
            onPress={() => copyText(shop.formUrl)}
          />
        </Card>
        <FinanceLinks />
        {SECTIONS_UNDER_MORE.map(name => (
          <SettingsRow
            key={name}
            icon={SECTION_ICONS[name].inactive}
            title={t(`sections.${name}`)}
            subtitle={t(`more.${name}`)}
            onPress={() => openSection(name, { selectedId: undefined })}
          />
        ))}
      </ScrollPane>
    </>
  );
}
