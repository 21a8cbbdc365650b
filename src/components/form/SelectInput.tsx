import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

export interface SelectInputProps extends FieldFrameProps {
  valueText?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  /** Shows a clear button while there is a value. */
  onClear?(): void;
}

/** Looks like a text input and opens a picker. */
export function SelectInput({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frameProps
}: SelectInputProps) {
  const { t } = useTranslation();
  const { label, error } = frameProps;
  const shownText = valueText || placeholder;
  const isClearable = Boolean(onClear && valueText);

  return (
    <FieldFrame {...frameProps}>
      <View style={[fieldStyles.box, styles.box, Boolean(error) && fieldStyles.invalid]}>
        <Touchable
          aria-label={[label, shownText].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.button}
        >
          <Text color={valueText ? 'text' : 'placeholder'} numberOfLines={1} style={styles.value}>
            {shownText}
          </Text>
          {!isClearable && <Icon name={icon} size={18} color="secondaryText" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={t('clearField', { label })}
            color="secondaryText"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
