import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonFrame } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { radii, spacing } from '../../../theme';

const ROW_COUNT = 6;
const AVATAR_SIZE = 44;

export function ConversationListSkeleton() {
  return (
    <SkeletonFrame>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={styles.avatar}>
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
          </View>
          <Column fill gap="sm">
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="80%" />
          </Column>
        </Row>
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.lg },
  avatar: { overflow: 'hidden', borderRadius: radii.round },
});
