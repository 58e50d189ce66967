import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { App } from "../App";
import { MINUTE_MS, type LocalDateTime } from "../src/domain/dates";
import type { FakeServices } from "./fakes/createFakeServices";
import { createInstall, type InstallOptions } from "./storedData";

type AccessibleName = string | RegExp;

beforeEach(() => {
  jest.useFakeTimers();
});

/** Runs the timers that are due within `durationMs`, and every promise and render that follows from them. */
export async function advanceTimers(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the system of the current Jest preset. The clock starts at 13 January 2027, 12:00. */
export async function renderApp(options: InstallOptions = {}): Promise<FakeServices> {
  return launchApp(await createInstall({ platform: Platform.OS === "ios" ? "ios" : "android", ...options }));
}

export async function launchApp(services: FakeServices): Promise<FakeServices> {
  render(<App services={services} />);
  await advanceTimers();
  return services;
}

/** Terminates the app, and returns the services to pass to `launchApp`. */
export function terminateApp(services: FakeServices): FakeServices {
  screen.unmount();
  return services.restart();
}

export function restartApp(services: FakeServices): Promise<FakeServices> {
  return launchApp(terminateApp(services));
}

/** Runs something that the phone does, such as a notification response, and waits for the app's reaction. */
export async function runDeviceEvent(emitEvent: () => unknown): Promise<void> {
  await act(async () => {
    emitEvent();
  });
  await advanceTimers();
}

/** Moves the clock while the app is open, and lets its minute timer notice. */
export async function setLocalTime(services: FakeServices, now: LocalDateTime): Promise<void> {
  services.clock.setLocalTime(now);
  await advanceTimers(MINUTE_MS);
}

export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl("button", name);
}

export async function openTab(name: string): Promise<void> {
  // On iOS a tab is a button, and a Home card may have the same name. The tab bar is rendered last.
  const controls = screen.getAllByRole(Platform.OS === "ios" ? "button" : "tab", { name });
  fireEvent.press(controls.at(-1)!);
  await advanceTimers();
}

export async function typeText(label: AccessibleName, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Types `text` and presses the return key. */
export async function submitText(label: AccessibleName, text: string): Promise<void> {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), "submitEditing");
  await advanceTimers();
}

export function listHeadings(): string[] {
  return screen.getAllByRole("heading").map((heading) => heading.props.children);
}
