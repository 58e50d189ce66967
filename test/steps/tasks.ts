import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers, openTab, pressButton, pressControl, typeText } from "../renderApp";

/** Waits longer than the freeze of `useFrozenList` in every mode, and less than the timeout of the snackbar. */
export function waitForListUpdate(): Promise<void> {
  return advanceTimers(1600);
}

/** Returns the row of a task. Its accessible name is the title and then the details. */
export function getTaskRow(title: string) {
  return screen.getByRole("button", { name: new RegExp(`^${title}, `) });
}

export async function toggleTask(title: string): Promise<void> {
  await pressControl("checkbox", title);
  await waitForListUpdate();
}

/** Runs what a swipe runs, as a screen reader does. The browser tests make real swipes. */
export async function runRowAction(title: string, label: string): Promise<void> {
  const row = getTaskRow(title);
  const action = row.props.accessibilityActions.find(
    (candidate: { label: string }) => candidate.label === label,
  );
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: action.name } });
  await waitForListUpdate();
}

export async function openTask(title: string): Promise<void> {
  fireEvent.press(getTaskRow(title));
  await advanceTimers();
}

/** Opens the editor from an empty Tasks tab. */
export async function startFirstTask(title: string): Promise<void> {
  await openTab("Tasks");
  await pressButton("Add your first task");
  await typeText("What needs doing?", title);
}
