import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { spacing, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const { isShort } = useLayout();
  return (
    <View style={[styles.container, isShort && styles.short]}>
      <IconCircle icon={icon} size={isShort ? 64 : 104} tone={tone} />
      <View style={styles.texts}>
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  short: { gap: spacing.md, paddingVertical: spacing.md },
  texts: { maxWidth: 320, gap: spacing.sm },
});
