import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { palette, radii } from '../theme';

export function GuideSteps({ steps }: { steps: readonly string[] }) {
  return (
    <Column role="list" gap="md">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="md" align="flex-start">
          <View style={styles.number}>
            <Text variant="captionStrong" color="accentText">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.step}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.accentTint,
  },
  step: { flex: 1, paddingTop: 1 },
});
