import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette, radii, shadows, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  title?: string;
  description?: string;
  isSelected?: boolean;
  onPress?(): void;
}

export function Card({
  title,
  description,
  isSelected,
  onPress,
  style,
  children,
  ...props
}: CardProps) {
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  const content = (
    <>
      {title ? (
        <View style={styles.heading}>
          <Text role="heading" variant="row">
            {title}
          </Text>
          {description ? (
            <Text variant="small" color="secondaryText">
              {description}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-selected={isSelected} onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: palette.card,
    ...shadows.card,
  },
  selected: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: palette.accent },
  heading: { gap: 2 },
});
