import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** A chip after the title, which leaves the subtitle its full width. */
  badge?: ReactNode;
  /** Read-only content before the chevron, such as a chip. */
  status?: ReactNode;
  /** A separately pressable control, such as a switch. Replaces the chevron. */
  control?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
}

export function SettingsRow({
  icon,
  leading,
  tone,
  title,
  subtitle,
  badge,
  status,
  control,
  isSelected,
  onPress,
}: SettingsRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <Column fill>
        <Row wrap style={styles.heading}>
          <Text variant="row" color={tone === 'danger' ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle ? (
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {status}
    </>
  );

  return (
    <Card isSelected={isSelected} style={[styles.card, Boolean(control) && styles.withControl]}>
      {onPress ? (
        <Touchable aria-selected={isSelected} onPress={onPress} style={styles.content}>
          {content}
          {!control && <Icon name="chevron-forward" size={18} color="secondaryText" />}
        </Touchable>
      ) : (
        <Column style={styles.content}>{content}</Column>
      )}
      {control}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  heading: { rowGap: 0 },
  title: { flexShrink: 1 },
  withControl: { paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
