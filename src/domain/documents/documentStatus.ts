import { addDays, countDaysBetween, type LocalDate } from "../dates";
import { LEAD_DAYS, type PersonalDocument } from "./document";

export type DocumentStatus = "valid" | "expiresSoon" | "expired";

export function getDocumentStatus(
  { expiresOn, leadDays }: Pick<PersonalDocument, "expiresOn" | "leadDays">,
  today: LocalDate,
): DocumentStatus {
  if (expiresOn === undefined) {
    return "valid";
  }
  if (expiresOn < today) {
    return "expired";
  }
  return countDaysBetween(today, expiresOn) <= leadDays ? "expiresSoon" : "valid";
}

/** Each group keeps the order of `documents`. */
export function groupDocumentsByStatus(
  documents: readonly PersonalDocument[],
  today: LocalDate,
): Record<DocumentStatus, PersonalDocument[]> {
  const groups: Record<DocumentStatus, PersonalDocument[]> = { valid: [], expiresSoon: [], expired: [] };
  // Comparing with this date spares most documents the date parsing in `getDocumentStatus`.
  const latestSoonDate = addDays(today, Math.max(...LEAD_DAYS));
  for (const document of documents) {
    const isDistant = document.expiresOn !== undefined && document.expiresOn > latestSoonDate;
    groups[isDistant ? "valid" : getDocumentStatus(document, today)].push(document);
  }
  return groups;
}
