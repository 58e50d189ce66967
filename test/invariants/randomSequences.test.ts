import fc from "fast-check";

import { addMinutes } from "../../src/domain/dates";
import { toTimestamp, toLocalDateTime } from "../../src/domain/timeZones";
import { flushPromises, startInstall } from "../startStore";
import { expectInvariants } from "./invariants";
import { findNextDueAt, toModelRecords } from "./model";
import { COMMANDS } from "./modelCommands";

// It has no daylight-saving change, so the model can treat wall-clock time as linear.
const TIME_ZONE = "Asia/Tokyo";

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(99)), {
  minLength: 40,
  maxLength: 40,
});

function expectDataToMatch(model, { store, services }) {
  const { data } = store.getState();
  const deletedIds = data.deletedRecords
    .filter(({ collection }) => collection !== "items" && collection !== "completions")
    .map(({ record }) => record.id);

  const { monthlyBudget, lockDocuments } = data.settings;
  expect({ monthlyBudget, lockDocuments }).toEqual(model.settings);
  expect(toModelRecords(data, services)).toEqual(model.records);
  expect(new Set(deletedIds)).toEqual(new Set(model.deletions.keys()));
}

/** Checks the next notification of each task against the model, which knows nothing of the app's plan. */
function expectTasksToRemind(model, { services: { clock, notifier } }) {
  const now = toLocalDateTime(clock.getTimestamp(), TIME_ZONE);
  for (const { id, progress } of model.records.values()) {
    if (progress) {
      const { dueAt, movedTo = dueAt, reminderOffsets, isDone, snoozedUntil } = progress;
      const reminderTimes = reminderOffsets.map((offset) => {
        const after = addMinutes(now, -offset);
        const occurrence = movedTo > after ? movedTo : findNextDueAt(progress, after);
        return occurrence ? toTimestamp(addMinutes(occurrence, offset), TIME_ZONE) : Infinity;
      });
      const fireTimes = [...reminderTimes, Date.parse(snoozedUntil)].filter(
        (fireAt) => !isDone && fireAt > clock.getTimestamp(),
      );
      const notification = notifier.getPending().find((pending) => pending.id.startsWith(id));

      expect(notification?.fireAt ?? Infinity).toBe(Math.min(...fireTimes));
    }
  }
}

test.each(["ios", "android"])(
  "on %s, the app agrees with the model after every step of a random sequence",
  async (platform) => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const model = { records: new Map(), deletions: new Map(), settings: {} };
      const app = await startInstall({ platform, timeZone: TIME_ZONE });

      for (const [name, choice] of steps) {
        await COMMANDS[name](model, app, choice);
        await flushPromises();

        expectDataToMatch(model, app);
        expectTasksToRemind(model, app);
        await expectInvariants(app);
      }
    });

    await fc.assert(property, { numRuns: 15, seed: fc.readConfigureGlobal().seed + platform.length });
  },
);
