/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the index of the last row whose midpoint a row dragged by `offset` has crossed. */
export function findDropIndex(rowPitches: number[], fromIndex: number, offset: number): number {
  const direction = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let index = fromIndex;

  while (index + direction in rowPitches && remainingDistance > rowPitches[index + direction] / 2) {
    index += direction;
    remainingDistance -= rowPitches[index];
  }
  return index;
}
