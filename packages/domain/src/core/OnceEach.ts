/** Works a value out once for each row, and forgets it with the row. */
export function onceEach<Row extends object, Value>(
  work: (row: Row) => Value,
): (row: Row) => Value {
  const known = new WeakMap<Row, Value>();
  return (row) => {
    let value = known.get(row);
    if (value === undefined) known.set(row, (value = work(row)));
    return value;
  };
}
