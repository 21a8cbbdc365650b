import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as Animatable from 'react-native-animatable';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { palette, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Stack';

const PULSE = { from: { opacity: 1 }, to: { opacity: 0.5 } };

interface SkeletonProps {
  rowCount?: number;
  /** Omits the padding, for use inside padded content. */
  isInset?: boolean;
}

/** Placeholder cards for a list or pane that has no cached data yet. */
export function Skeleton({ rowCount = 4, isInset }: SkeletonProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Animatable.View
        animation={isMotionReduced ? undefined : PULSE}
        direction="alternate"
        iterationCount="infinite"
        duration={800}
        useNativeDriver
        style={[styles.list, !isInset && styles.padded]}
      >
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} style={styles.card}>
            <View style={styles.thumbnail} />
            <Column fill gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Card>
        ))}
      </Animatable.View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  padded: { padding: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: 52, height: 52, borderRadius: radii.sm, backgroundColor: palette.divider },
  line: { width: '70%', height: 14, borderRadius: radii.sm, backgroundColor: palette.divider },
  shortLine: { width: '40%' },
});
