import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../types';

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

export function Gradient(props: GradientProps) {
  return <LinearGradient start={START} end={END} {...props} />;
}
