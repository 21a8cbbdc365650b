import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import * as Animatable from 'react-native-animatable';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { palette, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Stack';

const PULSE = { from: { opacity: 1 }, to: { opacity: 0.5 } };

interface SkeletonBlockProps {
  width: DimensionValue;
  /** Defaults to the height of a line of text. */
  height?: DimensionValue;
}

export function SkeletonBlock({ width, height = 14 }: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height }]} />;
}

interface SkeletonFrameProps {
  /** Omits the padding, for use inside padded content. */
  isInset?: boolean;
  children: ReactNode;
}

/** Pulses its children and announces them as loading. */
export function SkeletonFrame({ isInset, children }: SkeletonFrameProps) {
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
        {children}
      </Animatable.View>
    </View>
  );
}

interface SkeletonProps extends Pick<SkeletonFrameProps, 'isInset'> {
  rowCount?: number;
}

/** Placeholder cards for a list or pane that has no cached data yet. */
export function Skeleton({ rowCount = 4, isInset }: SkeletonProps) {
  return (
    <SkeletonFrame isInset={isInset}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={52} height={52} />
          <Column fill gap="sm">
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="40%" />
          </Column>
        </Card>
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  padded: { padding: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  block: { borderRadius: radii.sm, backgroundColor: palette.divider },
});
