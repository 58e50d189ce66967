import { screen } from "@testing-library/react-native";

import { buildDocument } from "../../../test/builders";
import { listPendingTimes } from "../../../test/notifications";
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setLocalTime,
  typeText,
} from "../../../test/renderApp";
import {
  enterExpiryDate,
  isEditorOpen,
  openDocument,
  openNewPassport,
  renderWithDocument,
  STORED_PHOTO,
} from "../../../test/steps/documents";
import { readStoredData } from "../../../test/storedData";

function listDocumentNames() {
  return screen
    .getAllByRole("button", { name: /, (Valid|Expires soon|Expired)$/ })
    .map((button) => button.props.accessibilityLabel ?? button.props["aria-label"]);
}

describe("list", () => {
  test("documents that need a look come first, each judged by its own lead", async () => {
    const documents = [
      buildDocument({ title: "Lease" }),
      buildDocument({ title: "Permit", expiresOn: "2027-01-23", leadDays: 7 }),
      buildDocument({ title: "Visa", number: "C01X04821", expiresOn: "2027-03-14", leadDays: 90 }),
      buildDocument({ title: "Policy", expiresOn: "2027-01-12" }),
    ];
    await renderApp({ data: { documents } });

    await openTab("Documents");

    expect(listDocumentNames()).toEqual([
      "Policy, Ended 12 January 2027, Expired",
      "Visa, number ending in 4821, 14 March 2027 · 60 days left, Expires soon",
      "Permit, 23 January 2027 · 10 days left, Valid",
      "Lease, No expiry date, Valid",
    ]);
  });

  test("1,000 documents mount about a screenful of rows", async () => {
    await renderApp({ data: { documents: Array.from({ length: 1000 }, () => buildDocument()) } });

    await openTab("Documents");

    expect(listDocumentNames().length).toBeLessThan(40);
  });
});

describe("Home", () => {
  test("a document moves from all in order to the card when its lead begins", async () => {
    const services = await renderWithDocument(buildDocument({ expiresOn: "2027-02-13" }));
    expect(screen.getByText("The next one expires on 13 February 2027.")).toBeOnTheScreen();

    await setLocalTime(services, "2027-01-14T00:00");

    expect(listDocumentNames()).toEqual(["Passport, 30 days left, Expires soon"]);
  });

  test("expired documents do not push out one that expires soon", async () => {
    const expired = Array.from({ length: 4 }, () => buildDocument({ title: "Old", expiresOn: "2020-01-01" }));

    await renderApp({ data: { documents: [...expired, buildDocument({ expiresOn: "2027-01-13" })] } });

    expect(listDocumentNames()[0]).toBe("Passport, Last day today, Expires soon");
    expect(screen.getByRole("button", { name: "2 more need a look" })).toBeOnTheScreen();
  });
});

describe("editor", () => {
  test("a missing title gets a message and keeps the typed number", async () => {
    await renderApp();
    await pressButton("Add a document");
    await typeText("Number", "C01X04821");

    await pressButton("Save document");

    expect(screen.getByText("Add a title, or choose a type above.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Number")).toHaveDisplayValue("C01X04821");
  });

  test("a stored number is masked until it is revealed", async () => {
    await renderWithDocument(buildDocument({ number: "C01X04821" }));
    await openDocument("Passport");
    expect(screen.getByLabelText("Number")).toHaveDisplayValue("•••• 4821");

    await pressButton("Show the number");

    expect(screen.getByLabelText("Number")).toHaveDisplayValue("C01X04821");
  });

  test("one chip sets an expiry ten years away, and the chosen lead sets the reminder", async () => {
    const services = await renderApp();
    await openNewPassport();

    await pressButton("In 10 years");
    await pressButton("Reminder, 30 days before");
    await pressControl("radio", "7 days before");
    await pressButton("Save document");

    expect(listPendingTimes(services)).toEqual(["2037-01-06T09:00"]);
  });

  test("the expiry-day switch adds a second reminder", async () => {
    const services = await renderWithDocument(buildDocument({ expiresOn: "2027-03-01" }));
    await openDocument("Passport");

    await pressButton("More options");
    await pressControl("switch", "Also remind me on the expiry day");
    await pressButton("Save document");

    expect(listPendingTimes(services)).toEqual(["2027-01-30T09:00", "2027-03-01T09:00"]);
  });

  test("a photo of the back is stored beside the front", async () => {
    const services = await renderWithDocument(buildDocument({ photoPath: "photos/front.jpg" }));
    await openDocument("Passport");
    const { base64 } = services.photoPicker.queuePhoto();

    await pressButton("More options");
    await pressButton("Take a photo, Photo of the back");
    await pressButton("Save document");

    const [document] = (await readStoredData(services)).documents;
    expect(services.photoStorage.files.get(document!.photoPath!)).toBe(STORED_PHOTO);
    expect(services.photoStorage.files.get(document!.backPhotoPath!)).toBe(base64);
  });
});

describe("renewal", () => {
  const passport = buildDocument({
    number: "OLD00001",
    expiresOn: "2027-01-20",
    leadDays: 14,
    photoPath: "photos/old.jpg",
    note: "In the top drawer",
  });

  test("a new date, number and photo replace the old ones, and the reminder follows", async () => {
    const services = await renderWithDocument(passport);
    await openDocument("Passport");
    const { base64 } = services.photoPicker.queuePhoto();

    await pressButton("Renewed");
    await enterExpiryDate("20/1/2037");
    await pressButton("Show the number");
    await typeText("Number", "NEW00002");
    await pressButton("Replace");
    await pressButton("Take a photo");
    await pressButton("Save document");

    const [photoPath] = services.photoStorage.files.keys();
    expect((await readStoredData(services)).documents).toEqual([
      { ...passport, number: "NEW00002", expiresOn: "2037-01-20", photoPath },
    ]);
    expect([...services.photoStorage.files.values()]).toEqual([base64]);
    expect(listPendingTimes(services)).toEqual(["2037-01-06T09:00"]);
  });

  test("a new date alone keeps everything else, and returns to the list", async () => {
    const services = await renderWithDocument(passport);
    await openDocument("Passport");

    await pressButton("Renewed");
    await pressButton("In 1 year");
    await pressButton("Save document");

    expect((await readStoredData(services)).documents).toEqual([{ ...passport, expiresOn: "2028-01-13" }]);
    expect(isEditorOpen()).toBe(false);
    expect(screen.getByText("“Passport” renewed")).toBeOnTheScreen();
  });
});
