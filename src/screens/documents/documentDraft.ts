import type { LocalDate } from "../../domain/dates";
import type { DocumentType, PersonalDocument } from "../../domain/documents/document";
import { MAX_NOTE_LENGTH } from "../../domain/fields";
import { hasErrors, type FieldErrors, type ParseResult } from "../../hooks/useForm";
import type { Translate } from "../../i18n/createTranslate";
import { getTextError } from "../../i18n/fieldMessages";

const MAX_TITLE_LENGTH = 120;
const MAX_NUMBER_LENGTH = 60;

export interface DocumentDraft extends Omit<PersonalDocument, "id" | "notificationId"> {
  number: string;
  note: string;
  remindOnExpiry: boolean;
}

export function createDocumentDraft({ id, notificationId, ...fields }: PersonalDocument): DocumentDraft {
  return {
    ...fields,
    number: fields.number ?? "",
    note: fields.note ?? "",
    remindOnExpiry: fields.remindOnExpiry ?? false,
  };
}

/** Returns the changes for choosing `type`. The title follows the type until the user types one. */
export function applyDocumentType(
  draft: DocumentDraft,
  type: DocumentType,
  t: Translate,
): Partial<DocumentDraft> {
  const suggestTitle = (value: DocumentType): string =>
    value === "other" ? "" : t(`documents.types.${value}`);
  const isTitleTyped = draft.title.trim() !== "" && draft.title !== suggestTitle(draft.type);
  return isTitleTyped ? { type } : { type, title: suggestTitle(type) };
}

/** `original` is the document before editing. */
export function parseDocumentDraft(
  draft: DocumentDraft,
  original: PersonalDocument,
  t: Translate,
): ParseResult<DocumentDraft, PersonalDocument> {
  const errors: FieldErrors<DocumentDraft> = {
    title: getTextError(t, draft.title, {
      maxLength: MAX_TITLE_LENGTH,
      requiredMessage: t("documents.editor.titleMissing"),
      storedText: original.title,
    }),
    number: getTextError(t, draft.number, { maxLength: MAX_NUMBER_LENGTH, storedText: original.number }),
    note: getTextError(t, draft.note, { maxLength: MAX_NOTE_LENGTH, storedText: original.note }),
  };
  if (hasErrors(errors)) {
    return { errors };
  }
  return {
    value: {
      ...draft,
      id: original.id,
      notificationId: original.notificationId,
      title: draft.title.trim(),
      number: draft.number.trim() || undefined,
      note: draft.note.trim() || undefined,
      remindOnExpiry: draft.remindOnExpiry || undefined,
    },
  };
}

/** Like `parseDocumentDraft`, and requires an expiry date that is not before `today`. */
export function parseRenewalDraft(
  draft: DocumentDraft,
  original: PersonalDocument,
  today: LocalDate,
  t: Translate,
): ParseResult<DocumentDraft, PersonalDocument> {
  if (draft.expiresOn === undefined) {
    return { errors: { expiresOn: t("documents.renewal.dateMissing") } };
  }
  if (draft.expiresOn < today) {
    return { errors: { expiresOn: t("documents.renewal.datePassed") } };
  }
  return parseDocumentDraft(draft, original, t);
}
