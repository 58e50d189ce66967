import type { AppData } from "../../src/domain/appData";
import type { PersonalDocument } from "../../src/domain/documents/document";
import { getPhotoPaths } from "../../src/domain/photoReferences";
import type { Receipt } from "../../src/domain/receipts/receipt";
import { createCanvasContext, writeCanvas } from "../services/photos";

const LINE_AMOUNT_FRACTIONS = [0.3, 0.1, 0.25, 0.15, 0.2];

/** Returns a context with a slightly rotated sheet on a table, and its origin at the sheet's corner. */
function drawSheet(width: number, height: number, color: string, radius: number): CanvasRenderingContext2D {
  const margin = 60;
  const context = createCanvasContext(width + 2 * margin, height + 2 * margin);
  context.fillStyle = "#b9a58a";
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.translate(margin + 8, margin - 6);
  context.rotate(0.02);
  context.fillStyle = color;
  context.roundRect(0, 0, width, height, radius);
  context.fill();
  context.fillStyle = "#33373f";
  return context;
}

function drawReceipt({ shop, date, amountMinor, currency }: Receipt): HTMLCanvasElement {
  const context = drawSheet(480, 680, "#fbfaf6", 0);
  function drawLine(label: string, value: number, y: number): void {
    context.textAlign = "left";
    context.fillText(label, 40, y);
    context.textAlign = "right";
    context.fillText((value / 100).toFixed(2), 440, y);
  }

  context.textAlign = "center";
  context.font = "bold 36px monospace";
  context.fillText(shop.toUpperCase(), 240, 90, 400);
  context.font = "24px monospace";
  context.fillText(date, 240, 135);
  context.fillText("Thank you", 240, 620);
  LINE_AMOUNT_FRACTIONS.forEach((fraction, index) =>
    drawLine(`Item ${index + 1}`, amountMinor * fraction, 230 + index * 48),
  );
  context.fillRect(40, 170, 400, 2);
  context.fillRect(40, 465, 400, 2);
  context.font = "bold 32px monospace";
  drawLine(`TOTAL ${currency}`, amountMinor, 525);
  return context.canvas;
}

function drawDocument({ title }: PersonalDocument): HTMLCanvasElement {
  const context = drawSheet(680, 430, "#e3edf3", 28);
  context.font = "bold 36px sans-serif";
  context.fillText(title.toUpperCase(), 40, 76, 600);
  context.font = "24px monospace";
  context.fillText("SPECIMEN<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<", 40, 385, 600);
  context.fillStyle = "#a9bccb";
  context.fillRect(40, 115, 170, 215);
  [360, 280, 320, 200].forEach((width, index) => context.fillRect(245, 130 + index * 54, width, 18));
  return context.canvas;
}

/** Draws and stores every photo that the receipts and documents of `data` refer to. */
export async function writeSamplePhotos({ receipts, documents }: AppData): Promise<void> {
  await Promise.all([
    ...receipts.flatMap((record) =>
      getPhotoPaths(record).map((path) => writeCanvas(path, drawReceipt(record))),
    ),
    ...documents.flatMap((record) =>
      getPhotoPaths(record).map((path) => writeCanvas(path, drawDocument(record))),
    ),
  ]);
}
