import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../theme';

/** Draws `fraction`, from 0 to 1. It is decorative, so the caller states the figure in text. */
export function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: palette.muted },
  bar: { height: '100%', borderRadius: radii.round, backgroundColor: palette.accent },
});
