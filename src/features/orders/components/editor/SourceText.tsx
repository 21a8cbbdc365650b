import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { palette, radii, spacing } from '../../../../theme';

/** The customer's own words, for checking the prefilled values against. */
export function SourceText({ text }: { text: string }) {
  const { t } = useTranslation('orders');
  return (
    <Column gap="md">
      <Text role="heading" variant="row">
        {t('editor.sourceText')}
      </Text>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.md, borderRadius: radii.md, backgroundColor: palette.muted },
});
