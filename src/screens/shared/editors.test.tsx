import { screen } from "@testing-library/react-native";

import { buildTask } from "../../../test/builders";
import {
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  runDeviceEvent,
  submitText,
  typeText,
} from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";

const TITLE_FIELD = "What needs doing?";

async function openStoredTask(options = {}) {
  const services = await renderApp({
    data: { tasks: [buildTask({ title: "Dentist", dueAt: "2027-01-14T10:00" })] },
    ...options,
  });
  await pressButton(/^Dentist/);
  return services;
}

async function saveAndReadDueAt(services) {
  await pressButton("Save task");
  return (await readStoredData(services)).tasks[0].dueAt;
}

describe("leaving with unsaved changes", () => {
  test("Keep editing keeps the input", async () => {
    await openStoredTask();
    await typeText(TITLE_FIELD, "Doctor");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText(TITLE_FIELD)).toHaveDisplayValue("Doctor");
  });

  test("Discard changes closes the editor and stores nothing", async () => {
    const services = await openStoredTask();
    await typeText(TITLE_FIELD, "Doctor");

    await pressButton("Close");
    await pressButton("Discard changes");

    expect(screen.queryByLabelText(TITLE_FIELD)).toBeNull();
    expect((await readStoredData(services)).tasks[0].title).toBe("Dentist");
  });
});

test("the message of a failed save goes once a second attempt succeeds", async () => {
  const services = await openStoredTask();
  await typeText(TITLE_FIELD, "Doctor");
  services.faults.failAt(1);
  await pressButton("Save task");
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  await pressButton("Save task");

  expect(screen.queryByText(/couldn’t be saved/)).toBeNull();
});

test("with a screen reader on, Undo stays beyond five seconds", async () => {
  const services = await openStoredTask();
  await runDeviceEvent(() => services.screenReader.setEnabled(true));

  await pressButton("Delete");
  await advanceTimers(20_000);

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

describe("pickers", () => {
  test("the calendar jumps ten years ahead", async () => {
    const services = await openStoredTask();

    await pressButton(/^Date,/);
    await pressButton("January 2027, choose a year");
    await pressControl("radio", "2037");
    await pressControl("radio", "June 2037");
    await pressControl("radio", "5 June 2037");

    expect(await saveAndReadDueAt(services)).toBe("2037-06-05T10:00");
  });

  test("a typed date that does not exist gets a message", async () => {
    await openStoredTask();

    await pressButton(/^Date,/);
    await submitText("Type a date", "30.2.2027");

    expect(screen.getByText("Use a date that exists, like 14/01/2027.")).toBeOnTheScreen();
  });

  test("on a 12-hour clock, the chosen half of the day applies to the chosen hour", async () => {
    const services = await openStoredTask({ locale: { regionCode: "US", uses24HourClock: false } });

    await pressButton(/^Time,/);
    await pressControl("radio", /^pm$/i);
    await pressControl("radio", "8");
    await pressControl("radio", ":30");
    await pressButton(/^Use 8:30\sPM$/);

    expect(await saveAndReadDueAt(services)).toBe("2027-01-14T20:30");
  });
});

test("a screen that fails to render offers a way back to Home", async () => {
  const services = await renderApp();
  // React reports each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  Object.defineProperty(services, "appVersion", {
    get: () => {
      throw new Error("appVersion is unavailable");
    },
  });
  await pressButton("Settings");

  await pressButton("Back to Home");

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
});
