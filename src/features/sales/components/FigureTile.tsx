import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '../../../components/Card';
import { useLayout } from '../../../hooks/useLayout';

/** A card in a wrapping row: two per row on a phone, four on a tablet. */
export function FigureTile({ style, ...props }: ViewProps) {
  const { isPhone } = useLayout();
  return <Card style={[styles.tile, isPhone && styles.halfWidth, style]} {...props} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 170, gap: 2 },
  halfWidth: { flexBasis: '40%' },
});
