import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationPalette as colors } from '../theme';

/** The bottom centre of a shape, in view box units. */
interface Position {
  x: number;
  y: number;
}

function Strawberry({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M0-25c7 0 12 11 12 18 0 9-24 9-24 0 0-7 5-18 12-18z"
        fill={colors.strawberry}
        stroke={colors.cream}
        strokeWidth={2}
      />
      <Circle cx={-4} cy={-9} r={1.1} fill={colors.cream} />
      <Circle cx={4} cy={-8} r={1.1} fill={colors.cream} />
      <Circle cx={0} cy={-16} r={1.1} fill={colors.cream} />
    </G>
  );
}

function Cake({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-38 0c0-9 26-7 28-28h20C12-7 38-9 38 0z" fill={colors.porcelain} />
      <Path d="M-10-28h20l2 10h-24z" fill={colors.shade} />
      <Rect x={-3} y={-168} width={6} height={48} rx={2} fill={colors.porcelain} />
      <Path d="M0-191c10 11 7 19 0 19s-10-8 0-19z" fill={colors.butter} />
      {[-50, -22, 22, 50].map(offset => (
        <Strawberry key={offset} x={offset} y={-122} />
      ))}
      <Rect x={-72} y={-110} width={144} height={74} fill={colors.sponge} />
      <Rect x={-72} y={-78} width={144} height={11} fill={colors.cream} />
      <Rect x={-72} y={-56} width={144} height={9} fill={colors.rose} />
      <Rect x={50} y={-110} width={22} height={74} fill={colors.shade} />
      <Path
        d="M-75-110q0-14 14-14H61q14 0 14 14v14a10 10 0 0 1-20 0 10 8 0 0 0-22 0v6a11 10 0 0 1-22 0v-6a11 8 0 0 0-22 0v2a11 10 0 0 1-22 0v-2a11 8 0 0 0-22 0v5a10 10 0 0 1-20 0z"
        fill={colors.porcelain}
      />
      <Rect x={-90} y={-37} width={180} height={10} rx={5} fill={colors.porcelain} />
    </G>
  );
}

function Macaron({ x, y, color }: Position & { color: string }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-25} y={-18} width={50} height={8} rx={4} fill={colors.cream} />
      <Path d="M-27-17c0-16 54-16 54 0zM-27-11c0 15 54 15 54 0z" fill={color} />
    </G>
  );
}

function Cupcake({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-27-34h54L20 0h-40z" fill={colors.caramel} />
      <Path d="M-14-34-10 0M0-34V0M14-34 10 0" stroke={colors.sponge} strokeWidth={2.5} />
      <Circle cy={-75} r={7} fill={colors.butter} />
      <Rect x={-15} y={-71} width={30} height={18} rx={9} fill={colors.rose} />
      <Rect x={-24} y={-60} width={48} height={18} rx={9} fill={colors.cream} />
      <Rect x={-32} y={-48} width={64} height={18} rx={9} fill={colors.rose} />
    </G>
  );
}

function Sparkle({ x, y }: Position) {
  return <Path d={`M${x} ${y}q-1-7-8-8 7-1 8-8 1 7 8 8-7 1-8 8z`} fill={colors.cream} />;
}

/** Decorative. Scales to the box that `style` gives it and stands on that box's bottom edge. */
export function DessertIllustration({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 340 210"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M52 210a135 135 0 1 1 236 0z" fill={colors.glow} />
        <Cake x={170} y={210} />
        <Macaron x={42} y={210} color={colors.mint} />
        <Macaron x={46} y={181} color={colors.lavender} />
        <Macaron x={40} y={152} color={colors.butter} />
        <Cupcake x={300} y={210} />
        <Sparkle x={44} y={70} />
        <Sparkle x={250} y={38} />
        <Sparkle x={312} y={92} />
      </Svg>
    </View>
  );
}
