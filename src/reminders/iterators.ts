import type { LocalDateTime } from "../domain/dates";
import { findPartitionIndex } from "../domain/sortedArrays";

interface Timed {
  localTime: LocalDateTime;
}

/** An iterator whose first value has been read. */
export interface Cursor<Value> {
  head: Value;
  rest: Iterator<Value>;
}

/** Reads the next value of `iterator`, if it has one, into `cursors`, which stay sorted by their heads. */
export function insertCursor<Value extends Timed>(cursors: Cursor<Value>[], iterator: Iterator<Value>): void {
  const { done, value } = iterator.next();
  if (!done) {
    const index = findPartitionIndex(cursors, ({ head }) => head.localTime <= value.localTime);
    cursors.splice(index, 0, { head: value, rest: iterator });
  }
}

/** Merges iterators that are each sorted by `localTime`. It is lazy, so they may be endless. */
export function* mergeByTime<Value extends Timed>(iterators: readonly Iterator<Value>[]): Generator<Value> {
  const cursors: Cursor<Value>[] = [];
  iterators.forEach((iterator) => insertCursor(cursors, iterator));
  for (let cursor = cursors.shift(); cursor; cursor = cursors.shift()) {
    yield cursor.head;
    insertCursor(cursors, cursor.rest);
  }
}

export function takeValues<Value>(iterator: Iterator<Value>, maxCount: number): Value[] {
  const values: Value[] = [];
  while (values.length < maxCount) {
    const { done, value } = iterator.next();
    if (done) {
      break;
    }
    values.push(value);
  }
  return values;
}
