import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildReceipt } from "../../../test/builders";
import {
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setLocalTime,
  typeText,
} from "../../../test/renderApp";
import { readStoredData } from "../../../test/storedData";
import { addDays } from "../../domain/dates";

const SEARCH_LABEL = "Search shop or note";
const MARKET = buildReceipt({ shop: "Corner market", date: "2027-01-12" });
const RADIO = buildReceipt({
  shop: "Radio shop",
  amountMinor: 18900,
  date: "2026-12-06",
  category: "electronics",
  warrantyUntil: "2027-03-01",
});

async function openReceipts(receipts = [MARKET, RADIO]) {
  const services = await renderApp({ data: { receipts } });
  await openTab("Receipts");
  return services;
}

/** A row's name is the shop, then the amount. */
function listShownShops() {
  return screen
    .queryAllByLabelText(/^[^,]+, €[\d.]+, \d/)
    .map((row) => row.props.accessibilityLabel.split(",")[0]);
}

async function readReceipts(services) {
  return (await readStoredData(services)).receipts;
}

describe("the list", () => {
  test("combines filters, and leads back from no results", async () => {
    await openReceipts();

    await pressControl("checkbox", "Warranty active");
    expect(listShownShops()).toEqual(["Radio shop"]);
    await pressButton("Category");
    await pressControl("radio", "Food");
    expect(screen.getByText("No receipts match")).toBeOnTheScreen();
    await pressButton("Show all receipts");

    expect(listShownShops().sort()).toEqual(["Corner market", "Radio shop"]);
  });

  describe("with 10,000 receipts", () => {
    const receipts = Array.from({ length: 10_000 }, (_, index) =>
      buildReceipt({ shop: `Shop ${index}`, date: addDays("2027-01-12", -Math.floor(index / 5)) }),
    );

    test("mounts about a screenful of rows", async () => {
      await openReceipts(receipts);

      expect(listShownShops().length).toBeGreaterThan(5);
      expect(listShownShops().length).toBeLessThan(40);
    });

    test("shows a keystroke at once, and the results after a pause", async () => {
      await openReceipts(receipts);

      fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), "shop 9999");
      expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("shop 9999");
      expect(listShownShops()).toContain("Shop 0");
      await advanceTimers(200);

      expect(listShownShops()).toEqual(["Shop 9999"]);
    });
  });
});

describe("the editor", () => {
  test("saves a receipt with a photo, a warranty and a note", async () => {
    const services = await openReceipts([]);
    services.photoPicker.queuePhoto();

    await pressButton("New receipt");
    await pressButton("Take a photo");
    await typeText("Amount", "189");
    await typeText("Shop", " Radio shop ");
    await pressControl("radio", "Electronics");
    await pressControl("radio", "2 years");
    await typeText("Note", "Headphones");
    await pressButton("Save receipt");

    expect(await readReceipts(services)).toEqual([
      {
        id: expect.any(String),
        shop: "Radio shop",
        amountMinor: 18900,
        currency: "EUR",
        date: "2027-01-13",
        category: "electronics",
        warrantyUntil: "2029-01-13",
        photoPath: (await services.photoStorage.listPaths())[0],
        note: "Headphones",
      },
    ]);
    expect(screen.getByText("Warranty until Jan 2029")).toBeOnTheScreen();
  });

  test("fills in a suggested shop with its last category", async () => {
    await openReceipts();
    await pressButton("New receipt");

    await typeText("Shop", "rad");
    await pressButton("Use Radio shop");

    expect(screen.getByLabelText("Shop")).toHaveDisplayValue("Radio shop");
    expect(screen.getByRole("radio", { name: "Electronics" })).toBeChecked();
  });

  test("suggests a shop whose last receipt is older than hundreds of others", async () => {
    const newerReceipts = Array.from({ length: 300 }, () => buildReceipt({ date: "2027-01-10" }));
    await openReceipts([...newerReceipts, buildReceipt({ shop: "Radio shop", date: "2020-01-10" })]);
    await pressButton("New receipt");

    await typeText("Shop", "rad");

    expect(screen.getByRole("button", { name: "Use Radio shop" })).toBeOnTheScreen();
  });

  test("shows each error at its field and keeps the input", async () => {
    const services = await openReceipts([]);
    await pressButton("New receipt");

    await typeText("Amount", "12.345");
    await typeText("Note", "Birthday present");
    await pressButton("Save receipt");

    expect(screen.getByText("Use up to 2 decimal places.")).toBeOnTheScreen();
    expect(screen.getByText("Add the name of the shop.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12.345");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Birthday present");
    expect(await readReceipts(services)).toEqual([]);
  });

  test("keeps the number when the currency changes, and validates it again", async () => {
    await openReceipts([buildReceipt({ amountMinor: 1250 })]);
    await pressButton(/^Corner market/);

    await pressButton("Currency, EUR");
    await typeText("Search name, code or symbol", "JPY");
    await pressControl("radio", /^Japanese Yen/);
    await pressButton("Save receipt");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12.50");
    expect(screen.getByText("This currency has no decimals. Use a whole number.")).toBeOnTheScreen();
  });

  test("stays open after a failed write, and the next attempt saves one receipt", async () => {
    const services = await openReceipts([]);
    await pressButton("New receipt");
    await typeText("Amount", "5");
    await typeText("Shop", "Bakery");

    services.faults.failAt(1);
    await pressButton("Save receipt");
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    await pressButton("Save receipt");

    expect(await readReceipts(services)).toMatchObject([{ shop: "Bakery", amountMinor: 500 }]);
  });

  test("deletes a receipt, and Undo brings it back", async () => {
    const services = await openReceipts([MARKET]);
    await pressButton(/^Corner market/);

    await pressButton("Delete");
    expect(screen.getByText("No receipts yet")).toBeOnTheScreen();
    await pressButton("Undo");

    expect(await readReceipts(services)).toEqual([MARKET]);
  });
});

describe("the warranty reminder", () => {
  test("is scheduled 30 days before the end once its switch is on", async () => {
    const services = await openReceipts();
    expect(services.notifier.getPending()).toEqual([]);

    await pressButton(/^Radio shop/);
    await pressControl("switch", "Remind me 30 days before");
    await pressButton("Save receipt");

    expect(services.notifier.getPending()).toMatchObject([{ fireAt: Date.parse("2027-01-30T09:00+01:00") }]);
  });

  test("puts the receipt on Home for the last 30 days", async () => {
    const receipts = [{ ...RADIO, remindBeforeWarrantyEnds: true }];
    const services = await renderApp({ now: "2027-01-29T12:00", data: { receipts } });
    expect(listShownShops()).toEqual([]);

    await setLocalTime(services, "2027-01-30T00:00");

    expect(screen.getByText("1 warranty ends soon")).toBeOnTheScreen();
    expect(listShownShops()).toEqual(["Radio shop"]);
  });
});

describe("the CSV export", () => {
  test("shares the filtered receipts only", async () => {
    const { sharing, files } = await openReceipts();
    await pressControl("checkbox", "Warranty active");

    await pressButton("Export as CSV");
    await pressButton("Share the file");

    expect(sharing.sharedFiles).toEqual([{ uri: expect.stringMatching(/\.csv$/), mimeType: "text/csv" }]);
    expect(files.readExportText(sharing.sharedFiles[0].uri).split("\r\n").slice(1)).toEqual([
      "2026-12-06,Radio shop,189.00,EUR,Electronics,2027-03-01,",
    ]);
  });

  test("offers a directory on Android only", async () => {
    await openReceipts();

    await pressButton("Export as CSV");

    expect(screen.queryAllByRole("button", { name: "Save to a folder" })).toHaveLength(
      Platform.OS === "android" ? 1 : 0,
    );
  });
});
