import { toDiallableNumber } from "../../domain/phoneNumbers";
import type { Settings } from "../../domain/settings";
import { hasErrors, type ParseResult } from "../../hooks/useForm";
import type { Translate } from "../../i18n/createTranslate";
import { getTextError } from "../../i18n/fieldMessages";

const MAX_NAME_LENGTH = 60;

type EmergencyContact = Pick<Settings, "emergencyName" | "emergencyPhone">;

export interface ContactDraft {
  name: string;
  phone: string;
}

export function createContactDraft({
  emergencyName = "",
  emergencyPhone = "",
}: EmergencyContact): ContactDraft {
  return { name: emergencyName, phone: emergencyPhone };
}

/** Two empty fields mean no contact. The number is stored as the user wrote it. */
export function parseContactDraft(
  draft: ContactDraft,
  t: Translate,
  storedName?: string,
): ParseResult<ContactDraft, EmergencyContact> {
  const name = draft.name.trim();
  const phone = draft.phone.trim();
  const errors = {
    name: getTextError(t, draft.name, { maxLength: MAX_NAME_LENGTH, storedText: storedName }),
    phone: getPhoneError(name, phone, t),
  };
  return hasErrors(errors)
    ? { errors }
    : { value: { emergencyName: name || undefined, emergencyPhone: phone || undefined } };
}

function getPhoneError(name: string, phone: string, t: Translate): string | undefined {
  if (phone === "") {
    return name === "" ? undefined : t("settings.contact.phoneMissing");
  }
  return toDiallableNumber(phone) ? undefined : t("settings.contact.phoneUnreadable");
}
