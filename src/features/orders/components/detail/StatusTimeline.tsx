import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as Animatable from 'react-native-animatable';

import type { Order } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { Icon } from '../../../../components/Icon';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { useReducedMotion } from '../../../../hooks/useReducedMotion';
import { palette, radii, spacing } from '../../../../theme';

const STEPS = ['requested', 'confirmed', 'ready', 'pickedUp'] as const;
const MARKER_SIZE = 24;
const MARKER_TRANSITION_MS = 240;

/** Scales its check mark in when `isReached` turns true. */
function StepMarker({ isReached }: { isReached: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.marker}>
      <Animatable.View
        transition={['opacity', 'scale']}
        duration={isMotionReduced ? 1 : MARKER_TRANSITION_MS}
        useNativeDriver
        style={[styles.marker, styles.reached, isReached ? styles.shown : styles.hidden]}
      >
        <Icon name="checkmark" size={16} color="inverseText" />
      </Animatable.View>
    </View>
  );
}

/** The four steps of an order, or a banner for an order that ended before pickup. */
export function StatusTimeline({ order: { status, rejectReason } }: { order: Order }) {
  const { t } = useTranslation('orderDetail');

  if (status === 'noShow' || status === 'cancelled' || status === 'rejected') {
    return (
      <Banner
        isInset
        icon="close-circle"
        tone={status === 'noShow' ? 'danger' : 'neutral'}
        message={t(`ended.${status}`, { reason: rejectReason })}
      />
    );
  }

  const currentIndex = STEPS.indexOf(status);
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { status: t(`status.${status}`) })}
      style={styles.timeline}
    >
      {STEPS.map((step, index) => {
        const isReached = index <= currentIndex;
        return (
          <Column key={step} fill align="center" gap="xs">
            {index > 0 && (
              <View style={styles.connectorFrame}>
                <View style={[styles.connector, isReached && styles.reached]} />
              </View>
            )}
            <StepMarker isReached={isReached} />
            <Text
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              color={index === currentIndex ? 'text' : 'secondaryText'}
              align="center"
            >
              {t(`status.${step}`)}
            </Text>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', paddingVertical: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  // Spans from the previous step's centre to this step's centre.
  connectorFrame: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    right: '50%',
    width: '100%',
    paddingHorizontal: MARKER_SIZE / 2 + spacing.xs,
  },
  connector: { height: 2, backgroundColor: palette.border },
  reached: { backgroundColor: palette.accent },
  shown: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0.4 }] },
});
