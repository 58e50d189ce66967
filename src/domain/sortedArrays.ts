/** Binary search: returns the index of the first entry for which `isBefore` is false, or `entries.length`. */
export function findPartitionIndex<Entry>(
  entries: readonly Entry[],
  isBefore: (entry: Entry) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(entries[middleIndex] as Entry)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Merges two arrays that are both sorted by `compare`. */
export function mergeSorted<Entry>(
  existing: readonly Entry[],
  added: readonly Entry[],
  compare: (first: Entry, second: Entry) => number,
): Entry[] {
  const merged: Entry[] = [];
  let existingIndex = 0;
  for (const entry of added) {
    const insertionIndex = findPartitionIndex(existing, (other) => compare(other, entry) < 0);
    while (existingIndex < insertionIndex) {
      merged.push(existing[existingIndex++] as Entry);
    }
    merged.push(entry);
  }
  return merged.concat(existing.slice(existingIndex));
}
