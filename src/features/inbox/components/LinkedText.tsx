import { Linking, StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import type { ColorName } from '../../../theme';
import { HighlightedText } from './HighlightedText';

// ASCII only, because a Korean particle often follows a link without a space.
const WEB_LINK = /(https?:\/\/[!#-;=?-~]*[\w/=#-])/;

interface LinkedTextProps {
  text: string;
  color: ColorName;
  /** The search query to highlight. */
  query: string;
}

/** Selectable text in which web addresses open the browser. */
export function LinkedText({ text, color, query }: LinkedTextProps) {
  // Splitting on a capturing group puts the links at the odd indexes.
  const parts = text.split(WEB_LINK);
  return (
    <Text selectable color={color}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          <HighlightedText key={index} text={part} query={query} />
        ) : (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => Linking.openURL(part).catch(showErrorToast)}
            style={styles.link}
          >
            <HighlightedText text={part} query={query} />
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
