import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  detail?: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** The heading of a collapsible section. The caller renders the content while `isExpanded`. */
export function Disclosure({ label, detail, isExpanded, onChange }: DisclosureProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)} style={styles.row}>
      <Text variant="smallStrong" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="footnote" color="secondaryText">
          {detail}
        </Text>
      ) : null}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
