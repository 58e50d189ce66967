import type { Instant } from "../../domain/dates";
import {
  countDaysLeft,
  getTargetName,
  type DeletionGroup,
} from "../../domain/recentlyDeleted/deletionGroups";
import type { I18n } from "../../i18n/createI18n";

export function describeDeletionName({ t }: I18n, { target, targetCount }: DeletionGroup): string {
  const name = getTargetName(target);
  return targetCount === 1 ? name : t("shopping.namesAndMore", { names: name, count: targetCount - 1 });
}

/** Returns the kind of record, with the amount of a receipt, since many share the name of their shop. */
export function describeDeletionKind({ t, formatMoney }: I18n, { target }: DeletionGroup): string {
  const kind = t(`recentlyDeleted.kinds.${target.collection}`);
  return target.collection === "receipts" ? `${kind} · ${formatMoney(target.record)}` : kind;
}

export function describeDaysLeft({ t }: I18n, { target }: DeletionGroup, now: Instant): string {
  return t("recentlyDeleted.daysLeft", { count: countDaysLeft(target.deletedAt, now) });
}
