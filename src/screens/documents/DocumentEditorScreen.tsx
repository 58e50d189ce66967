import type { ReactNode } from "react";

import { Banner } from "../../components/feedback/Banner";
import { MoreOptions } from "../../components/forms/MoreOptions";
import { TextField } from "../../components/forms/TextField";
import { RowCard } from "../../components/layout/Card";
import { Row, SwitchRow } from "../../components/lists/Row";
import { ChoiceRow } from "../../components/overlays/ChoiceSheet";
import { LEAD_DAYS, type PersonalDocument } from "../../domain/documents/document";
import { getDocumentStatus } from "../../domain/documents/documentStatus";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { commitAction } from "../../store/core/thunks";
import { saveDocument } from "../../store/documents/actions";
import type { StackScreenProps } from "../../types/routes";
import { DocumentLockGate } from "../lock/DocumentLockGate";
import { PhotoField } from "../photos/PhotoField";
import { usePhotoForm } from "../photos/usePhotoForm";
import { ReminderHint } from "../reminders/ReminderHint";
import { EditorScreen } from "../shared/EditorScreen";
import { describeExpiryBriefly, getStatusChip } from "./documentAppearance";
import {
  applyDocumentType,
  createDocumentDraft,
  parseDocumentDraft,
  type DocumentDraft,
} from "./documentDraft";
import { DocumentNumberField } from "./DocumentNumberField";
import { DocumentTypeField } from "./DocumentTypeField";
import { ExpiryField } from "./ExpiryField";
import { useOriginalDocument } from "./useOriginalDocument";

export function DocumentEditorScreen({ navigation, route }: StackScreenProps<"DocumentEditor">): ReactNode {
  const dispatch = useAppDispatch();
  const i18n = useI18n();
  const { t } = i18n;
  const today = useAppSelector(selectToday);
  const { original, isNew } = useOriginalDocument(route.params?.documentId);
  const form = usePhotoForm<DocumentDraft, PersonalDocument>({
    createDraft: () => createDocumentDraft(original),
    parseDraft: (draft) => parseDocumentDraft(draft, original, t),
    save: (document) => dispatch(commitAction(saveDocument(document))),
  });
  const { draft, updateDraft } = form;
  const backPhoto = form.bindPhotoField("backPhotoPath");
  const isExpiring = getDocumentStatus(original, today) !== "valid";
  const renewAction = {
    label: t("documents.renewal.action"),
    // The editor must not stay below the renewal, where its draft would be out of date.
    onPress: () => navigation.replace("DocumentRenewal", { documentId: original.id }),
  };

  return (
    <DocumentLockGate>
      <EditorScreen
        title={t(isNew ? "documents.new" : "documents.editor.heading")}
        saveLabel={t("documents.editor.save")}
        form={form}
        deleteRequest={
          isNew ? undefined : { collection: "documents", ids: [original.id], name: original.title }
        }
      >
        {isExpiring && (
          <Banner
            {...getStatusChip(original, today, i18n)}
            message={`${describeExpiryBriefly(original, today, i18n)}\n${t("documents.renewal.question")}`}
            actions={[renewAction]}
          />
        )}
        <PhotoField {...form.bindPhotoField("photoPath")} isDocument />
        <DocumentTypeField
          isNewDocument={isNew}
          value={draft.type}
          onChange={(type) => updateDraft(applyDocumentType(draft, type, t))}
        />
        <TextField {...form.bindTextField("title")} label={t("documents.editor.title")} enterKeyHint="done" />
        <DocumentNumberField {...form.bindTextField("number")} />
        <RowCard>
          <ExpiryField
            label={t("documents.editor.expiry")}
            value={draft.expiresOn}
            onChange={(expiresOn) => updateDraft({ expiresOn })}
          />
          {draft.expiresOn !== undefined && (
            <ChoiceRow
              icon="notifications-outline"
              label={t("documents.editor.lead")}
              options={LEAD_DAYS.map((count) => ({
                value: count,
                label: t("documents.editor.daysBefore", { count }),
              }))}
              value={draft.leadDays}
              onChange={(leadDays) => updateDraft({ leadDays })}
            />
          )}
        </RowCard>
        <ReminderHint document={draft} />
        <TextField {...form.bindTextField("note")} label={t("common.note")} multiline />
        <MoreOptions
          isInitiallyExpanded={draft.remindOnExpiry || backPhoto.path !== undefined || backPhoto.isBusy}
        >
          {draft.expiresOn !== undefined && (
            <RowCard>
              <SwitchRow
                icon="alarm-outline"
                label={t("documents.editor.remindOnExpiry")}
                isOn={draft.remindOnExpiry}
                onChange={(remindOnExpiry) => updateDraft({ remindOnExpiry })}
              />
              {original.expiresOn !== undefined && !isExpiring && (
                <Row
                  icon="refresh-outline"
                  description={t("documents.renewal.description")}
                  {...renewAction}
                />
              )}
            </RowCard>
          )}
          <PhotoField {...backPhoto} label={t("documents.editor.backPhoto")} isDocument />
        </MoreOptions>
      </EditorScreen>
    </DocumentLockGate>
  );
}
