import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { FlashListCell } from './FlashListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 50 } } };

function NameList({ names, onLayout }: { names: string[]; onLayout(): void }) {
  const renderCell = props => <FlashListCell {...props} onLayout={onLayout} />;
  return (
    <FlashList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={renderCell}
    />
  );
}

async function renderTwoRows() {
  const onLayout = jest.fn();
  render(<NameList names={['Kim', 'Lee']} onLayout={onLayout} />);
  await screen.findByText('Lee');
  const lastCell = screen.UNSAFE_getAllByType(FlashListCell).at(-1)!;
  return { onLayout, measureLastRow: lastCell.findByType(View).props.onLayout };
}

test('passes on the layout event of an existing row', async () => {
  const { onLayout, measureLastRow } = await renderTwoRows();

  measureLastRow(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event that arrives after its row was removed', async () => {
  const { onLayout, measureLastRow } = await renderTwoRows();
  screen.rerender(<NameList names={['Kim']} onLayout={onLayout} />);

  measureLastRow(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
