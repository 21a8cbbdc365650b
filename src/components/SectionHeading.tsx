import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

/** Introduces a list of cards. */
export function SectionHeading({ title, description }: { title: string; description: string }) {
  return (
    <Column style={styles.heading}>
      <Text role="heading" variant="row">
        {title}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {description}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
