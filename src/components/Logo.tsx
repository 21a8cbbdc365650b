import { StyleSheet } from 'react-native';

import { useServices } from '../services';
import { gradientColors } from '../theme';
import { Icon } from './Icon';

export function Logo({ size = 36 }: { size?: number }) {
  const { Gradient } = useServices();
  return (
    <Gradient
      colors={gradientColors}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Icon name="ice-cream" size={size * 0.56} color="inverseText" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
