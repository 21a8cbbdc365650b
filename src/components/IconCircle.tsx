import { StyleSheet, View } from 'react-native';

import { palette, radii, tonePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 40, tone = 'accent' }: IconCircleProps) {
  const { fill, text } = tonePalette[tone];
  const backgroundColor = tone === 'accent' ? palette.accentTintStrong : fill;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} style={{ color: text }} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
