import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useActionMenu } from '../../../components/dialog/useActionMenu';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { FlashListCell } from '../../../components/FlashListCell';
import { PaneHeader } from '../../../components/PaneHeader';
import { PillGroup } from '../../../components/Pill';
import { Skeleton } from '../../../components/Skeleton';
import { getErrorMessage } from '../../../i18n';
import { palette, spacing } from '../../../theme';
import { useNotificationLogs, type LogFilter } from '../hooks/useNotificationLogs';
import { TRIGGER_ICONS, TRIGGERS } from '../triggers';
import { LogCard } from './LogCard';

const STATUS_FILTERS = [undefined, 'queued', 'sent', 'failed', 'skipped'] as const;

export function SendLogPane() {
  const { t } = useTranslation(['messages', 'common']);
  const insets = useSafeAreaInsets();
  const showActionMenu = useActionMenu();
  const [filter, setFilter] = useState<LogFilter>({});
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { logs, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useNotificationLogs(filter);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  const handleTriggerFilterPress = () =>
    showActionMenu({
      title: t('log.triggerFilter'),
      actions: [undefined, ...TRIGGERS].map(trigger => ({
        label: trigger ? t(`trigger.${trigger}`) : t('log.allTriggers'),
        icon: trigger ? TRIGGER_ICONS[trigger] : 'list-outline',
        isSelected: trigger === filter.trigger,
        onPress: () => setFilter({ ...filter, trigger }),
      })),
    });

  const renderWithoutLogs = () => {
    if (!logs) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
    }
    return filter.status || filter.trigger ? (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title={t('log.noMatch')}
        action={{ label: t('log.clearFilters'), variant: 'tinted', onPress: () => setFilter({}) }}
      />
    ) : (
      <EmptyState icon="paper-plane-outline" title={t('log.empty')} message={t('log.emptyHint')} />
    );
  };

  return (
    <>
      <PaneHeader
        title={t('log.title')}
        actions={
          <Button
            isCompact
            variant={filter.trigger ? 'tinted' : 'secondary'}
            icon="funnel-outline"
            label={filter.trigger ? t(`trigger.${filter.trigger}`) : t('log.allTriggers')}
            onPress={handleTriggerFilterPress}
          />
        }
      />
      <View style={styles.filterBar}>
        <PillGroup
          label={t('log.statusFilter')}
          options={STATUS_FILTERS.map(value => ({
            value,
            label: t(`log.filter.${value ?? 'all'}`),
          }))}
          value={filter.status}
          onChange={status => setFilter({ ...filter, status })}
          contentStyle={styles.filters}
        />
      </View>
      {logs && error ? (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      ) : null}
      {logs?.length ? (
        <FlashList
          CellRendererComponent={FlashListCell}
          key={`${filter.status}-${filter.trigger}`}
          data={logs}
          keyExtractor={log => log.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <LogCard log={item} />
            </View>
          )}
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxxl }}
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          onEndReached={() => hasNextPage && fetchNextPage()}
          ListFooterComponent={
            isFetchingNextPage ? <ActivityIndicator color={palette.accent} /> : null
          }
          contentContainerStyle={{
            paddingTop: spacing.md,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        />
      ) : (
        renderWithoutLogs()
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filterBar: {
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
