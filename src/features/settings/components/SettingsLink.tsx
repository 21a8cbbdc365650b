import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SettingsRow } from '../../../components/SettingsRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useSelection } from '../../../navigation/useSelection';
import { spacing } from '../../../theme';

/** The pane beside the list until another one is selected. */
export const DEFAULT_PANE_ID = 'profile';

/** A row of the Settings list that opens the pane registered under `id`. */
export function SettingsLink({
  id,
  ...props
}: ComponentProps<typeof SettingsRow> & { id: string }) {
  const { isSplit } = useLayout();
  const { selectedId = DEFAULT_PANE_ID, select } = useSelection();
  return (
    <SettingsRow isSelected={isSplit && id === selectedId} onPress={() => select(id)} {...props} />
  );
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
