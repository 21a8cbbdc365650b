import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { useLanguage } from '../../../i18n';
import { palette, spacing, typography } from '../../../theme';
import { formatAxisTick, listAxisTicks } from '../chartScale';

const PLOT_HEIGHT = 180;
const AXIS_WIDTH = 48;
const AXIS_LABEL_WIDTH = 32;
const MAX_BAR_WIDTH = 36;
const BAR_FILL_RATIO = 0.64;

export interface Bar {
  amount: number;
  /** Accessibility label. */
  label: string;
  axisLabel: string;
  isUpcoming: boolean;
}

interface BarChartProps {
  bars: Bar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const language = useLanguage();
  const [plotWidth, setPlotWidth] = useState(0);
  const ticks = listAxisTicks(Math.max(...bars.map(bar => bar.amount)));
  const columnWidth = plotWidth / bars.length;
  const barWidth = Math.min(columnWidth * BAR_FILL_RATIO, MAX_BAR_WIDTH);
  const getY = (amount: number) => PLOT_HEIGHT * (1 - amount / ticks[ticks.length - 1]);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <Text
            key={tick}
            variant="caption"
            color="secondaryText"
            allowFontScaling={false}
            style={[styles.tick, { top: getY(tick) }]}
          >
            {formatAxisTick(tick, language)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <Svg aria-hidden width={plotWidth} height={PLOT_HEIGHT + 1} style={styles.drawing}>
          <Rect
            x={selectedIndex * columnWidth}
            width={columnWidth}
            height={PLOT_HEIGHT}
            rx={4}
            fill={palette.accentTintStrong}
          />
          {ticks.map(getY).map(y => (
            <Line key={y} x2={plotWidth} y1={y + 0.5} y2={y + 0.5} stroke={palette.divider} />
          ))}
          {bars.map(({ amount, label, isUpcoming }, index) => (
            <Rect
              key={label}
              x={(index + 0.5) * columnWidth - barWidth / 2}
              y={getY(amount)}
              width={barWidth}
              height={PLOT_HEIGHT - getY(amount)}
              rx={Math.min(barWidth / 3, 4)}
              fill={isUpcoming ? palette.accentOutline : palette.accent}
            />
          ))}
        </Svg>
        {bars.map(({ label, axisLabel }, index) => (
          <Pressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <Text
              variant="caption"
              color="secondaryText"
              align="center"
              allowFontScaling={false}
              style={styles.axisLabel}
            >
              {axisLabel}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.sm },
  axis: { width: AXIS_WIDTH },
  tick: { position: 'absolute', right: spacing.sm, marginTop: -typography.caption.lineHeight / 2 },
  plot: { flex: 1, flexDirection: 'row', height: PLOT_HEIGHT + spacing.xxl },
  drawing: { position: 'absolute' },
  column: { flex: 1, alignItems: 'center' },
  axisLabel: { position: 'absolute', bottom: 0, width: AXIS_LABEL_WIDTH, pointerEvents: 'none' },
});
