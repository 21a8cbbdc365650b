import { StyleSheet } from 'react-native';

export const editorStyles = StyleSheet.create({
  /** One of two columns in a wrapping row, or the full width on a phone. */
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
