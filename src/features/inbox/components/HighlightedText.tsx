import { StyleSheet, Text as NativeText } from 'react-native';

import { palette } from '../../../theme';
import { splitAtMatches } from '../excerpt';

/** Marks each occurrence of `query`. Must be inside a `Text`, whose font it inherits. */
export function HighlightedText({ text, query }: { text: string; query: string }) {
  return splitAtMatches(text, query).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.match}>
        {part}
      </NativeText>
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: palette.text, backgroundColor: palette.searchMatch, fontWeight: '600' },
});
