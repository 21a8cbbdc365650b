import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ErrorState } from '../../../components/ErrorState';
import { GradientHeader } from '../../../components/GradientHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { SectionHeading } from '../../../components/SectionHeading';
import { SettingsRow } from '../../../components/SettingsRow';
import { Skeleton } from '../../../components/Skeleton';
import { Switch } from '../../../components/Switch';
import { useContactSupport } from '../../../hooks/useContactSupport';
import { useLayout } from '../../../hooks/useLayout';
import { getErrorMessage } from '../../../i18n';
import { useSelection } from '../../../navigation/useSelection';
import { useTemplates } from '../hooks/useTemplates';
import { useToggleTemplate } from '../hooks/useToggleTemplate';
import { TRIGGER_ICONS } from '../triggers';
import { ReviewChip } from './ReviewChip';

export const SEND_LOG_ID = 'log';

export function TriggerList() {
  const { t } = useTranslation(['messages', 'common']);
  const { isSplit } = useLayout();
  const { selectedId = SEND_LOG_ID, select } = useSelection();
  const { data: templates, error, refetch } = useTemplates();
  const toggleTemplate = useToggleTemplate();
  const contactSupport = useContactSupport();

  // Beside the send log, which shows the full error state, a banner is enough.
  const renderError = () =>
    isSplit ? (
      <Banner
        isInset
        icon="cloud-offline-outline"
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );

  return (
    <>
      <GradientHeader title={t('title')} />
      {templates?.isProviderConfigured === false && (
        <Banner
          tone="warning"
          title={t('providerMissingTitle')}
          message={t('providerMissing')}
          action={contactSupport}
        />
      )}
      {!templates && !error ? (
        <Skeleton rowCount={7} />
      ) : (
        <ScrollPane>
          <SettingsRow
            icon="paper-plane-outline"
            title={t('log.title')}
            subtitle={t('log.description')}
            isSelected={isSplit && selectedId === SEND_LOG_ID}
            onPress={() => select(SEND_LOG_ID)}
          />
          <SectionHeading title={t('triggersHeading')} description={t('triggersHint')} />
          {templates?.items.map(({ id, trigger, enabled, offsetHours, reviewStatus }) => (
            <SettingsRow
              key={id}
              icon={TRIGGER_ICONS[trigger]}
              tone={enabled ? undefined : 'neutral'}
              title={t(`trigger.${trigger}`)}
              subtitle={t(`timing.${trigger}`, { hours: offsetHours })}
              badge={reviewStatus !== 'approved' && <ReviewChip status={reviewStatus} />}
              control={
                <Switch
                  label={t(`trigger.${trigger}`)}
                  value={enabled}
                  onChange={value => toggleTemplate(id, value)}
                />
              }
              isSelected={selectedId === trigger}
              onPress={() => select(trigger)}
            />
          ))}
          {!templates && error ? renderError() : null}
        </ScrollPane>
      )}
    </>
  );
}
