import { screen } from "@testing-library/react-native";

import { buildTask } from "../builders";
import { deliverUntil } from "../notifications";
import { launchApp, openTab, pressButton, pressControl, renderApp, terminateApp } from "../renderApp";
import { readStoredData } from "../storedData";

async function launchWithDone() {
  const tasks = [buildTask({ title: "Call the dentist", dueAt: "2027-01-13T12:02" })];
  const services = terminateApp(await renderApp({ data: { tasks } }));
  const [notification] = deliverUntil(services, "2027-01-13T12:02");
  services.notifier.respond(notification.id, "done");
  return launchApp(services);
}

test("Done on a notification, with the app closed, marks the task done", async () => {
  const services = await launchWithDone();

  await openTab("Tasks");
  await pressControl("radio", "Completed");

  expect(screen.getByRole("checkbox", { name: /Call the dentist/, checked: true })).toBeOnTheScreen();
  expect((await readStoredData(services)).tasks[0].status).toBe("done");
});

test("Done on a notification can be undone in the app", async () => {
  const services = await launchWithDone();

  await pressButton("Undo");

  expect((await readStoredData(services)).tasks[0].status).toBe("open");
});
