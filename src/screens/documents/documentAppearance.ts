import type { StatusChipProps } from "../../components/feedback/StatusChip";
import type { IconName } from "../../components/Icon";
import { countDaysBetween, type LocalDate } from "../../domain/dates";
import type { DocumentType, PersonalDocument } from "../../domain/documents/document";
import { getVisibleSuffix } from "../../domain/documents/documentNumber";
import { getDocumentStatus, type DocumentStatus } from "../../domain/documents/documentStatus";
import type { I18n } from "../../i18n/createI18n";

const MAX_COUNTDOWN_DAYS = 365;

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  passport: "globe-outline",
  id_card: "person-outline",
  driving_licence: "id-card-outline",
  insurance: "umbrella-outline",
  vehicle: "car-outline",
  health: "medkit-outline",
  contract: "document-text-outline",
  other: "folder-outline",
};

const STATUS_APPEARANCE: Record<DocumentStatus, Omit<StatusChipProps, "label">> = {
  valid: { tone: "success", icon: "checkmark-circle-outline" },
  expiresSoon: { tone: "warning", icon: "hourglass-outline" },
  expired: { tone: "error", icon: "alert-circle-outline" },
};

export function getStatusChip(document: PersonalDocument, today: LocalDate, { t }: I18n): StatusChipProps {
  const status = getDocumentStatus(document, today);
  return { ...STATUS_APPEARANCE[status], label: t(`documents.statuses.${status}`) };
}

/** "Ended 2 March 2027", "29 March 2027 · 20 days left" or "14 June 2033". */
export function describeExpiry({ expiresOn }: PersonalDocument, today: LocalDate, i18n: I18n): string {
  if (expiresOn === undefined) {
    return i18n.t("documents.noExpiry");
  }
  const date = i18n.formatDate(expiresOn, "dayMonthYear");
  if (expiresOn < today) {
    return i18n.t("documents.ended", { date });
  }
  const countdown = describeCountdown(expiresOn, today, i18n);
  return countdown ? `${date} · ${countdown}` : date;
}

/** "Ended 2 March", "20 days left" or "14 June 2033". */
export function describeExpiryBriefly({ expiresOn }: PersonalDocument, today: LocalDate, i18n: I18n): string {
  if (expiresOn === undefined) {
    return i18n.t("documents.noExpiry");
  }
  const date = i18n.formatNearDate(expiresOn, today);
  return expiresOn < today
    ? i18n.t("documents.ended", { date })
    : (describeCountdown(expiresOn, today, i18n) ?? date);
}

function describeCountdown(expiresOn: LocalDate, today: LocalDate, { t }: I18n): string | undefined {
  const count = countDaysBetween(today, expiresOn);
  if (count > MAX_COUNTDOWN_DAYS) {
    return undefined;
  }
  return count === 0 ? t("documents.lastDay") : t("documents.daysLeft", { count });
}

/** The masked number for a screen reader, which would otherwise read out each bullet. */
export function describeMaskedNumber({ number }: PersonalDocument, { t }: I18n): string | undefined {
  const suffix = getVisibleSuffix(number ?? "");
  return suffix === "" ? undefined : t("documents.numberEndsIn", { suffix });
}
