import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateShopMutation } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { showErrorToast } from '../../../components/Toast';
import { useLanguageSetting } from '../../../i18n/LanguageProvider';
import { useShop } from '../../../store';

const LANGUAGES = ['ko', 'en'] as const;

export function LanguagePane() {
  const { t } = useTranslation('settings');
  const shop = useShop();
  const { preference, changePreference } = useLanguageSetting();
  const [updateShop, { isLoading, originalArgs }] = useUpdateShopMutation();
  const shopLanguage = isLoading ? originalArgs?.shopChanges.language : shop.language;

  return (
    <>
      <PaneHeader title={t('language.title')} />
      <ScrollPane>
        <Card title={t('language.app')} description={t('language.appDescription')}>
          <View role="radiogroup" aria-label={t('language.app')}>
            {(['device', ...LANGUAGES] as const).map(option => (
              <ChoiceRow
                key={option}
                role="radio"
                label={t(`language.${option}`)}
                isChecked={option === preference}
                onPress={() => changePreference(option).catch(showErrorToast)}
              />
            ))}
          </View>
        </Card>
        <Card title={t('language.shop')} description={t('language.shopDescription')}>
          <View role="radiogroup" aria-label={t('language.shop')}>
            {LANGUAGES.map(language => (
              <ChoiceRow
                key={language}
                role="radio"
                label={t(`language.${language}`)}
                isChecked={language === shopLanguage}
                onPress={() =>
                  updateShop({ shopChanges: { language } }).unwrap().catch(showErrorToast)
                }
              />
            ))}
          </View>
        </Card>
      </ScrollPane>
    </>
  );
}
