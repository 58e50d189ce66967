import type { ReactNode } from "react";

import { AppText } from "../../components/AppText";
import { FieldError } from "../../components/feedback/Hint";
import { Card } from "../../components/layout/Card";
import type { PersonalDocument } from "../../domain/documents/document";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { showNotice } from "../../store/core/noticeState";
import { selectToday } from "../../store/core/selectors";
import { commitAction } from "../../store/core/thunks";
import { saveDocument } from "../../store/documents/actions";
import type { StackScreenProps } from "../../types/routes";
import { DocumentLockGate } from "../lock/DocumentLockGate";
import { PhotoField } from "../photos/PhotoField";
import { usePhotoForm } from "../photos/usePhotoForm";
import { ReminderHint } from "../reminders/ReminderHint";
import { EditorScreen } from "../shared/EditorScreen";
import { createDocumentDraft, parseRenewalDraft, type DocumentDraft } from "./documentDraft";
import { DocumentNumberField } from "./DocumentNumberField";
import { ExpiryField } from "./ExpiryField";
import { useOriginalDocument } from "./useOriginalDocument";

/** Asks only for what a renewal changes. The number and the photos stay unless the user replaces them. */
export function DocumentRenewalScreen({ route }: StackScreenProps<"DocumentRenewal">): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const today = useAppSelector(selectToday);
  const { original } = useOriginalDocument(route.params.documentId);
  const form = usePhotoForm<DocumentDraft, PersonalDocument>({
    createDraft: () => createDocumentDraft({ ...original, expiresOn: undefined }),
    parseDraft: (draft) => parseRenewalDraft(draft, original, today, t),
    save: async (document) => {
      const isSaved = await dispatch(commitAction(saveDocument(document)));
      if (isSaved) {
        const message = t("documents.renewal.saved", { title: document.title });
        dispatch(showNotice({ message, isAboutDocument: true }));
      }
      return isSaved;
    },
  });

  return (
    <DocumentLockGate>
      <EditorScreen title={t("documents.renewal.action")} saveLabel={t("documents.editor.save")} form={form}>
        {/* At large text the introduction would push the error out of view. */}
        {!form.errors.expiresOn && (
          <AppText color="textMuted">
            {t("documents.renewal.introduction", { title: original.title })}
          </AppText>
        )}
        <Card>
          <ExpiryField
            label={t("documents.renewal.expiry")}
            value={form.draft.expiresOn}
            onChange={(expiresOn) => form.updateDraft({ expiresOn })}
          />
        </Card>
        {form.errors.expiresOn ? (
          <FieldError message={form.errors.expiresOn} />
        ) : (
          <ReminderHint document={form.draft} />
        )}
        <DocumentNumberField {...form.bindTextField("number")} />
        <PhotoField {...form.bindPhotoField("photoPath")} isDocument />
        {original.backPhotoPath !== undefined && (
          <PhotoField
            {...form.bindPhotoField("backPhotoPath")}
            label={t("documents.editor.backPhoto")}
            isDocument
          />
        )}
      </EditorScreen>
    </DocumentLockGate>
  );
}
