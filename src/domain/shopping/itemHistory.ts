import { putRecords, removeRecords, type AppData } from "../appData";
import type { Instant } from "../dates";
import { compareText } from "../text";
import { filterByName, getNameKey, type ItemHistoryEntry, type NamedRecord } from "./shoppingList";

const MAX_HISTORY_LENGTH = 500;
const MAX_SUGGESTION_COUNT = 8;

/** Counts one use of each name. A name that is new to the history takes the `id` that comes with it. */
export function recordNameUses(
  data: AppData,
  uses: readonly { id: string; name: string }[],
  usedAt: Instant,
): AppData {
  const entryByKey = new Map(data.itemHistory.map((entry) => [getNameKey(entry), entry]));
  const changedEntryByKey = new Map<string, ItemHistoryEntry>();
  for (const { id, name } of uses) {
    const key = getNameKey({ name });
    const entry = entryByKey.get(key) ?? { id, name, useCount: 0 };
    changedEntryByKey.set(key, { ...entry, useCount: entry.useCount + 1, lastUsedAt: usedAt });
  }
  return removeOldestEntries(putRecords(data, "itemHistory", [...changedEntryByKey.values()]));
}

/** Removes a name that was used only once, so that a corrected typing mistake is never suggested. */
export function removeSingleNameUse(data: AppData, name: string): AppData {
  const key = getNameKey({ name });
  const entry = data.itemHistory.find((other) => other.useCount === 1 && getNameKey(other) === key);
  return entry ? removeRecords(data, "itemHistory", [entry.id]) : data;
}

/** Returns the first distinct names of `candidates` that contain `query` and are not in `listItems`. */
export function suggestNames(
  candidates: readonly NamedRecord[],
  query: string,
  listItems: readonly NamedRecord[],
): string[] {
  const excludedNameKeys = new Set(listItems.map(getNameKey));
  const nameByKey = new Map<string, string>();
  for (const candidate of filterByName(candidates, query)) {
    const key = getNameKey(candidate);
    if (!excludedNameKeys.has(key) && !nameByKey.has(key)) {
      nameByKey.set(key, candidate.name);
    }
    if (nameByKey.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...nameByKey.values()];
}

function removeOldestEntries(data: AppData): AppData {
  if (data.itemHistory.length <= MAX_HISTORY_LENGTH) {
    return data;
  }
  const oldestIds = [...data.itemHistory]
    .sort((first, second) => compareText(second.lastUsedAt, first.lastUsedAt))
    .slice(MAX_HISTORY_LENGTH)
    .map((entry) => entry.id);
  return removeRecords(data, "itemHistory", oldestIds);
}
