/** Returns `selection` without `value` if it is there, and with `value` appended otherwise. */
export function toggleValue<Value>(selection: Value[], value: Value): Value[] {
  return selection.includes(value)
    ? selection.filter(other => other !== value)
    : [...selection, value];
}
