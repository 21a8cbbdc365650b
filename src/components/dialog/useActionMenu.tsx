import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Dialog';
import { useShowPrompt } from './modalStack';
import { usePromptDialog } from './usePromptDialog';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
  onPress(): void;
}

interface ActionMenuOptions {
  title: string;
  /** Falsy entries are skipped, so an action can be written as `condition && {…}`. */
  actions: (MenuAction | false | null | undefined)[];
}

interface ActionMenuProps extends ActionMenuOptions {
  onSettle(action: MenuAction | undefined): void;
}

function ActionMenu({ title, actions, onSettle }: ActionMenuProps) {
  const { dialogProps, closeWithResult } = usePromptDialog(onSettle);

  return (
    <Sheet {...dialogProps} title={title}>
      <View>
        {actions.map(
          action =>
            action && (
              <Touchable
                key={action.label}
                aria-selected={action.isSelected}
                onPress={() => closeWithResult(action)}
                style={styles.action}
              >
                <Icon
                  name={action.icon}
                  color={action.isDestructive ? 'danger' : 'secondaryText'}
                />
                <Text
                  variant="bodyStrong"
                  color={action.isDestructive ? 'danger' : 'text'}
                  style={styles.label}
                >
                  {action.label}
                </Text>
                {action.isSelected && <Icon name="checkmark" color="accentText" />}
              </Touchable>
            ),
        )}
      </View>
    </Sheet>
  );
}

/** Returns a function that shows a menu. The chosen action runs after the menu has closed. */
export function useActionMenu() {
  const showPrompt = useShowPrompt();
  return useCallback(
    async (options: ActionMenuOptions) => {
      const action = await showPrompt<MenuAction>(settle => (
        <ActionMenu {...options} onSettle={settle} />
      ));
      action?.onPress();
    },
    [showPrompt],
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
