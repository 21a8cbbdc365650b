import { screen } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { OrderCardList } from './OrderCardList';

test("the last row scrolls clear of a tablet's navigation bar", () => {
  renderWithProviders(<OrderCardList isWide rows={[]} />, { insets: { bottom: 48 } });

  const { contentContainerStyle } = screen.UNSAFE_getByType(FlatList).props;

  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(48);
});

test('the space between rows belongs to a cell, which virtualization requires', () => {
  renderWithProviders(<OrderCardList isWide rows={[]} />);

  const { contentContainerStyle } = screen.UNSAFE_getByType(FlatList).props;

  expect(StyleSheet.flatten(contentContainerStyle).gap).toBeUndefined();
});
