import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { palette, radii, sizes } from '../theme';
import { ControlLabel } from './ControlLabel';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** Accessibility label. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: 120,
      useNativeDriver: true,
    }).start();
  }, [translateX, thumbOffset]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

/** A switch with its label and description shown beside it. */
export function SwitchRow({ description, ...props }: SwitchProps & { description?: string }) {
  return (
    <Row gap="md">
      <ControlLabel label={props.label} description={description} />
      <Switch {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 44, padding: 3, borderRadius: radii.round, backgroundColor: palette.inactive },
  trackOn: { backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: palette.card },
});
