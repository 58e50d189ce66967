import { addMonths, getDayOfMonth, type LocalDate } from "../../src/domain/dates";
import type { Receipt, ReceiptCategory } from "../../src/domain/receipts/receipt";
import { buildReceipt } from "../../test/builders";

interface Extras {
  hasPhoto?: boolean;
  warrantyMonths?: number;
  currency?: string;
  note?: string;
}

type Row = [
  dayOfMonth: number,
  shop: string,
  category: ReceiptCategory,
  amountMinor: number,
  extras?: Extras,
];

/** The current month first. */
const ROWS_BY_MONTH: Row[][] = [
  [
    [9, "Corner market", "food", 2345, { hasPhoto: true }],
    [6, "Electrical store", "electronics", 18900, { hasPhoto: true, warrantyMonths: 24, note: "Headphones" }],
    [5, "Cinema", "leisure", 4250],
    [4, "Rail ticket", "transport", 3600, { currency: "GBP" }],
    [3, "Supermarket", "food", 8615, { hasPhoto: true }],
    [2, "Pharmacy", "health", 1290, { hasPhoto: true }],
    [1, "Farmers’ market", "food", 5880],
  ],
  [
    [27, "Shoe shop", "clothing", 6499, { hasPhoto: true }],
    [26, "Bakery", "food", 840],
    [18, "Supermarket", "food", 14236],
    [13, "Home store", "household", 19900, { warrantyMonths: 36, note: "Vacuum cleaner" }],
    [4, "Petrol station", "transport", 11540],
  ],
  [
    [22, "Supermarket", "food", 16420],
    [15, "Bookshop", "leisure", 3890],
    [8, "Optician", "health", 14500],
  ],
  [
    [21, "Toy shop", "leisure", 18750],
    [17, "Supermarket", "food", 27180],
    [5, "Department store", "clothing", 20900],
  ],
  [
    [24, "Phone repair", "electronics", 12900, { warrantyMonths: 3 }],
    [12, "Supermarket", "food", 21475],
    [3, "Bicycle shop", "transport", 13450],
  ],
  [
    [20, "Supermarket", "food", 23310],
    [9, "Garden centre", "household", 14820],
  ],
];

export function createSampleReceipts(today: LocalDate): Receipt[] {
  return ROWS_BY_MONTH.flatMap((rows, monthIndex) =>
    rows.map(([dayOfMonth, shop, category, amountMinor, extras = {}], rowIndex) => {
      const { hasPhoto, warrantyMonths, ...fields } = extras;
      const day = monthIndex === 0 ? Math.min(dayOfMonth, getDayOfMonth(today)) : dayOfMonth;
      const date = addMonths(today, -monthIndex, day);
      return buildReceipt({
        shop,
        category,
        amountMinor,
        date,
        warrantyUntil: warrantyMonths === undefined ? undefined : addMonths(date, warrantyMonths),
        photoPath: hasPhoto ? `photos/sample-receipt-${monthIndex}-${rowIndex}.jpg` : undefined,
        ...fields,
      });
    }),
  );
}
