import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { selectPendingCount, selectSyncStatus, useAppSelector } from '../../../store';
import { palette, radii } from '../../../theme';

const DOT_COLORS = {
  upToDate: palette.online,
  syncing: palette.accent,
  offline: palette.secondaryText,
};

/** `isCompact` shows only the dot, for the icon rail. */
export function ConnectionIndicator({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation('sync');
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  const label =
    status === 'offline' && pendingCount > 0
      ? t('offlineWithCount', { pendingCount })
      : t(`status.${status}`);

  return (
    <Row accessible role="status" aria-label={label} gap="xs">
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />
      {!isCompact && (
        <Text variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
