import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { palette, spacing } from '../../../theme';
import { fillPlaceholders } from '../savedReplyText';

interface SavedReplyRowProps {
  icon: IconName;
  title: string;
  body: string;
  isLoading: boolean;
  onInsert(body: string): void;
  /** Undefined for a built-in reply. */
  onEdit?(): void;
}

export function SavedReplyRow({
  icon,
  title,
  body,
  isLoading,
  onInsert,
  onEdit,
}: SavedReplyRowProps) {
  const { t } = useTranslation('inbox');
  const preview = fillPlaceholders(body, name => `[${t(`placeholders.${name}`)}]`);

  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onInsert(body)} style={styles.content}>
        <IconCircle icon={icon} />
        <Column fill>
          <Text variant="row">{title}</Text>
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {preview}
          </Text>
        </Column>
        {isLoading && <ActivityIndicator color={palette.accent} />}
      </Touchable>
      {onEdit && (
        <IconButton
          icon="create-outline"
          color="secondaryText"
          label={t('savedReplies.editNamed', { title })}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: palette.divider },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
