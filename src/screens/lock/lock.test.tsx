import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Image } from "react-native";

import { buildDocument } from "../../../test/builders";
import type { FakeServices } from "../../../test/fakes/createFakeServices";
import {
  advanceTimers,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runDeviceEvent,
  terminateApp,
  typeText,
} from "../../../test/renderApp";
import { isEditorOpen, openDocument, renderWithDocument } from "../../../test/steps/documents";
import { leaveAppFor } from "../../../test/steps/lifecycle";
import { readStoredData } from "../../../test/storedData";
import { MINUTE_MS } from "../../domain/dates";

const PASSPORT = buildDocument({ expiresOn: "2027-02-01", leadDays: 14, photoPath: "photos/front.jpg" });
const POLICY = buildDocument({ title: "Car policy", expiresOn: "2027-01-01" });

async function pressUnlock(services: FakeServices) {
  services.deviceLock.queueResult("succeeded");
  await pressButton(/^Unlock/);
}

async function openUnlockedEditor() {
  const services = await renderWithDocument(PASSPORT, { lockDocuments: true });
  await pressUnlock(services);
  await openDocument("Passport");
  return services;
}

async function toggleLockSetting() {
  await pressButton("Settings");
  await pressControl("switch", "Lock documents");
}

function queryPolicy() {
  return screen.queryAllByText("Car policy", { includeHiddenElements: true });
}

describe("setting", () => {
  test("once the lock is on, the next start covers Home and the tab", async () => {
    const services = await renderWithDocument(POLICY);
    services.deviceLock.queueResult("succeeded");
    await toggleLockSetting();

    await restartApp(services);
    await openTab("Documents");

    expect(screen.getByRole("heading", { name: "Your documents are locked" })).toBeOnTheScreen();
    expect(queryPolicy()).toEqual([]);
  });

  test("a phone with no passcode is told to set one first", async () => {
    const services = await renderWithDocument(POLICY);
    services.deviceLock.setHasPasscode(false);

    await toggleLockSetting();

    expect(screen.getByRole("heading", { name: "Your phone needs a passcode first" })).toBeOnTheScreen();
    expect((await readStoredData(services)).settings.lockDocuments).toBeUndefined();
  });

  test.each([
    ["failed", true],
    ["succeeded", false],
  ] as const)("turning it off after a prompt that %s leaves lockDocuments %s", async (result, expected) => {
    const services = await renderWithDocument(POLICY, { lockDocuments: true });
    services.deviceLock.queueResult(result);

    await toggleLockSetting();

    expect((await readStoredData(services)).settings.lockDocuments).toBe(expected);
  });
});

describe("cover", () => {
  test("unlocking on Home shows the documents", async () => {
    const services = await renderWithDocument(POLICY, { lockDocuments: true });

    await pressUnlock(services);

    expect(screen.getByText("Car policy")).toBeOnTheScreen();
  });

  test("an editor that a notification opens is covered", async () => {
    const firstProcess = await renderWithDocument(PASSPORT, { lockDocuments: true });
    const services = terminateApp(firstProcess);
    services.clock.setLocalTime("2027-01-18T09:00");
    const [notification] = services.notifier.deliverDue();
    services.notifier.respond(notification!.id, "open");

    await launchApp(services);
    expect(isEditorOpen()).toBe(false);
    await pressUnlock(services);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Passport");
  });

  test("relocking covers the editor and keeps its draft", async () => {
    const services = await openUnlockedEditor();
    await typeText("Note", "Half a sent");

    await runDeviceEvent(() => leaveAppFor(services, 2 * MINUTE_MS));
    expect(screen.queryByLabelText("Note")).toBeNull();
    await pressUnlock(services);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a sent");
  });

  test("going back from the cover asks before it discards the draft", async () => {
    const services = await openUnlockedEditor();
    await typeText("Note", "Half a sent");
    await runDeviceEvent(() => leaveAppFor(services, 2 * MINUTE_MS));

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Leave without saving?" })).toBeOnTheScreen();
  });

  test("relocking is announced to a screen reader", async () => {
    const services = await openUnlockedEditor();
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

    await runDeviceEvent(() => leaveAppFor(services, 2 * MINUTE_MS));

    expect(announce).toHaveBeenLastCalledWith("Your documents are locked");
  });

  test("VoiceOver's escape gesture leaves a covered editor", async () => {
    const services = await openUnlockedEditor();
    await runDeviceEvent(() => leaveAppFor(services, 2 * MINUTE_MS));

    fireEvent(screen.getByLabelText("Your documents are locked"), "accessibilityEscape");
    await advanceTimers();

    expect(screen.queryByLabelText("Note", { includeHiddenElements: true })).toBeNull();
  });

  test("relocking covers a sheet that the editor has open", async () => {
    const services = await openUnlockedEditor();
    await pressButton(/^Expiry date,/);

    await runDeviceEvent(() => leaveAppFor(services, 2 * MINUTE_MS));

    expect(screen.queryByLabelText("Type a date")).toBeNull();
  });

  test("relocking covers the viewer", async () => {
    jest.spyOn(Image, "getSize").mockImplementation(async (_uri, onSuccess) => onSuccess?.(1600, 1200));
    const services = await openUnlockedEditor();
    await pressButton("View the photo");
    expect(screen.getByRole("img", { name: "Photo" })).toBeOnTheScreen();

    await runDeviceEvent(() => leaveAppFor(services, 2 * MINUTE_MS));

    expect(screen.queryByRole("img", { name: "Photo" })).toBeNull();
  });

  test("five minutes in the camera do not relock", async () => {
    const services = await openUnlockedEditor();
    jest.spyOn(services.photoPicker, "pickPhoto").mockImplementation(async () => {
      leaveAppFor(services, 5 * MINUTE_MS);
      return { status: "cancelled" };
    });

    await pressButton("Replace");
    await pressButton("Take a photo");

    expect(isEditorOpen()).toBe(true);
  });
});
