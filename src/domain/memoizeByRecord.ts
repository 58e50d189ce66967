/** Caches `getText` for the lifetime of each record, which is safe because records are immutable. */
export function memoizeByRecord<Entry extends object>(
  getText: (record: Entry) => string,
): (record: Entry) => string {
  const textByRecord = new WeakMap<Entry, string>();
  return (record) => {
    let text = textByRecord.get(record);
    if (text === undefined) {
      text = getText(record);
      textByRecord.set(record, text);
    }
    return text;
  };
}
