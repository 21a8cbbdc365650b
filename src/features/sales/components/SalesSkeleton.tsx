import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SkeletonBlock, SkeletonFrame } from '../../../components/Skeleton';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme';
import { FigureTile } from './FigureTile';

const TILE_COUNT = 4;
const BAR_HEIGHTS = [70, 110, 90, 140, 180, 120, 80, 130, 100, 160];

/** Has the shape of `SalesCards`, so that the screen stays in place when the report arrives. */
export function SalesSkeleton() {
  return (
    <SkeletonFrame isInset>
      <Row wrap gap="md">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <FigureTile key={index} style={styles.tile}>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="80%" height={24} />
            <SkeletonBlock width="55%" />
          </FigureTile>
        ))}
      </Row>
      <Card>
        <SkeletonBlock width={96} />
        <SkeletonBlock width={140} height={24} />
        <Row align="flex-end" justify="space-around">
          {BAR_HEIGHTS.map(height => (
            <SkeletonBlock key={height} width="5%" height={height} />
          ))}
        </Row>
      </Card>
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
});
