import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii } from '../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** A count bubble. Renders nothing for 0. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color="inverseText" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: palette.badge,
  },
});
