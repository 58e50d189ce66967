import fc from "fast-check";

import { buildData, buildTask } from "../../test/builders";
import { putRecords, removeRecords } from "./appData";
import { diffCollections, revertChange } from "./changes";
import { getComparator } from "./collections";
import { addMinutes } from "./dates";

const taskArbitrary = fc
  .tuple(fc.nat(20), fc.nat(5))
  .map(([idNumber, minuteCount]) =>
    buildTask({ id: `id-${idNumber}`, dueAt: addMinutes("2027-01-13T08:00", minuteCount) }),
  );
const tasksArbitrary = fc.uniqueArray(taskArbitrary, { selector: (task) => task.id });

test("putRecords keeps a collection sorted, with each id once", () => {
  fc.assert(
    fc.property(tasksArbitrary, tasksArbitrary, (storedTasks, editedTasks) => {
      const taskById = new Map([...storedTasks, ...editedTasks].map((task) => [task.id, task]));

      const { tasks } = putRecords(buildData({ tasks: storedTasks }), "tasks", editedTasks);

      expect(tasks).toEqual([...taskById.values()].sort(getComparator("tasks")));
    }),
  );
});

test("reverting the difference of any edit gives the original records", () => {
  fc.assert(
    fc.property(tasksArbitrary, tasksArbitrary, tasksArbitrary, (storedTasks, editedTasks, removedTasks) => {
      const before = buildData({ tasks: storedTasks });
      const removedIds = removedTasks.map((task) => task.id);
      const after = removeRecords(putRecords(before, "tasks", editedTasks), "tasks", removedIds);

      expect(diffCollections(before, after).reduce(revertChange, after)).toEqual(before);
    }),
  );
});

test("revertChange keeps a field that was edited after the change", () => {
  const task = buildTask({ title: "Dentist" });
  const before = buildData({ tasks: [task] });
  const completed = putRecords(before, "tasks", [{ ...task, status: "done" }]);
  const renamed = putRecords(completed, "tasks", [{ ...task, status: "done", title: "Doctor" }]);

  const { tasks } = diffCollections(before, completed).reduce(revertChange, renamed);

  expect(tasks).toEqual([{ ...task, status: "open", title: "Doctor" }]);
});
