import { screen } from "@testing-library/react-native";

import type { PersonalDocument } from "../../src/domain/documents/document";
import { getPhotoPaths } from "../../src/domain/photoReferences";
import type { DataOverrides } from "../builders";
import type { FakeServices } from "../fakes/createFakeServices";
import { openTab, pressButton, pressControl, renderApp } from "../renderApp";
import { pickDate } from "./pickers";

/** The contents of each photo that `renderWithDocument` stores. */
export const STORED_PHOTO = "c3RvcmVk";

/** Renders the app with `document` and its photo files stored. */
export async function renderWithDocument(
  document: PersonalDocument,
  settings?: DataOverrides["settings"],
): Promise<FakeServices> {
  const services = await renderApp({ data: { documents: [document], settings } });
  for (const path of getPhotoPaths(document)) {
    await services.photoStorage.writeBase64(path, STORED_PHOTO);
  }
  return services;
}

export async function openNewPassport(): Promise<void> {
  await openTab("Documents");
  await pressButton("New document");
  await pressControl("radio", "Passport");
}

export async function openDocument(title: string): Promise<void> {
  await openTab("Documents");
  await pressButton(new RegExp(`^${title},`));
}

/** `text` is in the order of the fake device's region: day, month, year. */
export async function enterExpiryDate(text: string): Promise<void> {
  await pickDate(/^(Expiry date|New expiry date),/, text);
}

export function isEditorOpen(): boolean {
  return screen.queryByRole("button", { name: "Save document" }) !== null;
}
