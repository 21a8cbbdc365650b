import { Linking, StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import type { ColorName } from '../../../theme';

// ASCII only, because a Korean particle often follows a link without a space.
const WEB_LINK = /(https?:\/\/[!#-;=?-~]*[\w/=#-])/;

/** Selectable text in which web addresses open the browser. */
export function LinkedText({ text, color }: { text: string; color: ColorName }) {
  // Splitting on a capturing group puts the links at the odd indexes.
  const parts = text.split(WEB_LINK);
  return (
    <Text selectable color={color}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => Linking.openURL(part).catch(showErrorToast)}
            style={styles.link}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
