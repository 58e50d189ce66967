import { readClock } from "../../src/store/core/deviceState";
import type { RunningApp } from "../startStore";
import type { Model, ModelRecord } from "./model";

/** Acts on the model and on the app. `choice` picks a record or a value. A command that does not apply does nothing. */
export type Command = (model: Model, app: RunningApp, choice: number) => unknown;

export function pickEntry<Entry>(entries: Iterable<Entry>, choice: number): Entry | undefined {
  const candidates = [...entries];
  return candidates[choice % candidates.length];
}

export const getNow = ({ services }: RunningApp) => readClock(services.clock).local;

export function updateRecord(model: Model, id: string, changes: Partial<ModelRecord>): void {
  model.records.set(id, { ...model.records.get(id), ...changes });
}
