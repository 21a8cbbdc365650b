import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SettingsRow } from '../../../components/SettingsRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSelection } from '../../../navigation/useSelection';
import { spacing } from '../../../theme';

/** A row of the Settings list that opens the pane registered under `id`. */
export function SettingsLink({
  id,
  ...props
}: ComponentProps<typeof SettingsRow> & { id: string }) {
  const { selectedId, select } = useSelection();
  return <SettingsRow isSelected={id === selectedId} onPress={() => select(id)} {...props} />;
}

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
