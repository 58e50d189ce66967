import { screen } from "@testing-library/react-native";

import { deliverUntil } from "../notifications";
import { pressButton, renderApp, runDeviceEvent, typeText } from "../renderApp";

test("a snoozed reminder arrives again 15 minutes later", async () => {
  // A new task is due at the next full hour, which is two minutes away.
  const services = await renderApp({ now: "2027-01-13T11:58" });
  await pressButton("Add your first task");
  await typeText("What needs doing?", "Call the dentist");
  await pressButton("Save task");
  const [notification] = deliverUntil(services, "2027-01-13T12:00");

  await runDeviceEvent(() => services.notifier.respond(notification.id, "snooze"));

  expect(screen.getByText("“Call the dentist” snoozed until 12:15")).toBeOnTheScreen();
  expect(deliverUntil(services, "2027-01-13T12:14")).toEqual([]);
  expect(deliverUntil(services, "2027-01-13T12:15")).toMatchObject([
    { payload: { title: "Call the dentist" } },
  ]);
});
